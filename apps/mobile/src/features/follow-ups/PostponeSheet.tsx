import type { ReactNode } from "react";
import { Notice } from "@/components/display/Notice";
import { FormSheet } from "@/components/forms/FormSheet";
import { useAppForm } from "@/components/forms/use-app-form";
import { showToast } from "@/components/overlays/feedback";
import { formatDate, formatDateTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { useSubmitWrite } from "@/lib/offline/use-outbox";
import { useCompanyToday } from "@/lib/session/account-context";
import { DueDateField } from "./DueDateField";
import type { FollowUp } from "./follow-up-queries";
import { buildPostponeFollowUpWrite, getFollowUpTitle } from "./follow-up-writes";

type PostponeSheetProps = { followUp: FollowUp; onClose: () => void };

export function PostponeSheet({ followUp, onClose }: PostponeSheetProps): ReactNode {
  const today = useCompanyToday();
  const submitWrite = useSubmitWrite();
  const form = useAppForm({
    values: { dueOn: "" },
    onSubmit: async ({ dueOn }) => {
      await submitWrite(buildPostponeFollowUpWrite(followUp, dueOn));
      showToast(`Postponed to ${formatDate(dueOn)}`);
    },
  });
  return (
    <FormSheet
      form={form}
      title="Postpone follow-up"
      subtitle={joinDetails([getFollowUpTitle(followUp), followUp.customerName])}
      submitLabel="Postpone"
      onClose={onClose}
    >
      <DueDateField
        form={form}
        name="dueOn"
        label="New date"
        isRequired
        validate={(dueOn) => (dueOn < today ? "Choose today or a later date" : undefined)}
      />
      {followUp.scheduledStartAt ? (
        <Notice
          message="Its event keeps its time"
          detail={formatDateTime(followUp.scheduledStartAt)}
        />
      ) : null}
    </FormSheet>
  );
}
