import type { EventDto } from "@roundbook/backend/events/dto/event.dto";
import type { ReactNode } from "react";
import { useSession } from "@/lib/session/account-context";
import { toEventValues } from "../../events/event-values";
import { buildCreateEventWrite, buildUpdateEventWrite } from "../../events/event-writes";
import { EventFields } from "../../events/EventFields";
import { useUsersQuery } from "../../users/user-queries";
import { CorrectionFrame } from "./CorrectionFrame";
import { type CorrectionProps, useCorrectionForm } from "./use-correction-form";

export function EventCorrection({
  event,
  ...props
}: CorrectionProps & { event: EventDto }): ReactNode {
  const { user: organizer } = useSession();
  const { data: colleagues } = useUsersQuery();
  const followUpId = (props.change.write.body?.followUpId ?? "") as string;
  const form = useCorrectionForm(props.change, {
    values: toEventValues(event),
    buildCreation: (id, values) =>
      buildCreateEventWrite({ id, values, organizer, colleagues, followUpId }),
    buildEdit: (values, changedValues) =>
      buildUpdateEventWrite({ event, values, changedValues, colleagues }),
  });
  return (
    <CorrectionFrame {...props} form={form}>
      <EventFields form={form} eventId={event.id} />
    </CorrectionFrame>
  );
}
