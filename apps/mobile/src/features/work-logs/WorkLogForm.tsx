import type { EventDto } from "@roundbook/backend/events/dto/event.dto";
import { type ReactNode, useRef, useState } from "react";
import { Keyboard } from "react-native";
import { Notice } from "@/components/display/Notice";
import { FormScreen } from "@/components/forms/FormScreen";
import { useAppForm } from "@/components/forms/use-app-form";
import { showToast } from "@/components/overlays/feedback";
import { workLogsApi } from "@/lib/api/resources/work-logs";
import { joinDetails } from "@/lib/format/text";
import { goBack } from "@/lib/navigation";
import { FollowUpEventSheet, type OfferedFollowUp } from "../follow-ups/FollowUpEventSheet";
import { useLoggingContext } from "../visits/use-logging-context";
import { useSaveWorkLog } from "./use-save-work-log";
import { getDraftKey } from "./work-log-drafts";
import type { WorkLog } from "./work-log-queries";
import { toWorkLogValues, type WorkLogValues } from "./work-log-values";
import { WorkLogInputs } from "./WorkLogInputs";

export type WorkLogFormProps = { event: EventDto; log?: WorkLog };

export function WorkLogForm({ event, log }: WorkLogFormProps): ReactNode {
  const context = useLoggingContext(event.customerId);
  const saveWorkLog = useSaveWorkLog(event, log, context);
  const followUpToOffer = useRef<OfferedFollowUp>(undefined);
  const [offeredFollowUp, setOfferedFollowUp] = useState<OfferedFollowUp>();
  const [hasEarlierLog] = useState(!log && event.workLogId !== null);
  const eventPath = `/events/${event.id}`;

  const form = useAppForm<WorkLogValues>({
    values: toWorkLogValues(log),
    fetchLatestValues: log && (() => workLogsApi.getWorkLog(log.id).then(toWorkLogValues)),
    onSubmit: async (values, changedValues) => {
      const id = await saveWorkLog(values, changedValues);
      const isScheduled = context.followUps.some(
        (followUp) => followUp.id === id && followUp.scheduledEventId,
      );
      if (changedValues.nextStepAt && !isScheduled) {
        followUpToOffer.current = {
          id,
          nextStep: values.nextStep.trim(),
          dueOn: values.nextStepAt,
        };
      }
    },
  });

  const closeForm = (message = "Work log saved"): void => {
    showToast(message);
    goBack(eventPath);
  };
  const offerFollowUpOrClose = (): void => {
    Keyboard.dismiss();
    if (followUpToOffer.current) setOfferedFollowUp(followUpToOffer.current);
    else closeForm();
  };
  const closeOffer = (message?: string): void => {
    setOfferedFollowUp(undefined);
    closeForm(message);
  };

  return (
    <>
      <FormScreen
        form={form}
        title={log ? "Edit work log" : "Work log"}
        subtitle={joinDetails([event.title, event.customerName])}
        draftKey={getDraftKey(log?.id ?? event.id)}
        backTo={eventPath}
        onSaved={offerFollowUpOrClose}
      >
        {hasEarlierLog && (
          <Notice
            message="You already have a log for this event"
            detail="What you write here can be merged with it."
          />
        )}
        <WorkLogInputs form={form} autoFocus />
      </FormScreen>
      {offeredFollowUp && (
        <FollowUpEventSheet
          followUp={offeredFollowUp}
          loggedEvent={event}
          onClose={() => closeOffer()}
          onCreated={() => closeOffer("Work log saved and follow-up planned")}
        />
      )}
    </>
  );
}
