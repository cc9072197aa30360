import type { EventDto } from "@roundbook/backend/events/dto/event.dto";
import type { FollowUpDto } from "@roundbook/backend/follow-ups/dto/follow-up.dto";
import { EVENT_RULES } from "@roundbook/domain/events";
import { type ReactNode, useState } from "react";
import { Notice } from "@/components/display/Notice";
import { DateTimeField } from "@/components/forms/DateTimeField";
import { FormSheet } from "@/components/forms/FormSheet";
import { TextField } from "@/components/forms/TextField";
import { useAppForm } from "@/components/forms/use-app-form";
import { joinDetails } from "@/lib/format/text";
import { generateId } from "@/lib/ids";
import { useSubmitWrite } from "@/lib/offline/use-outbox";
import { useSession } from "@/lib/session/account-context";
import { toEventValues } from "../events/event-values";
import { buildCreateEventWrite } from "../events/event-writes";
import { getFollowUpEventTitle, getFollowUpStart, moveSpan } from "./follow-up-event";

export type OfferedFollowUp = Pick<FollowUpDto, "id" | "nextStep" | "dueOn">;

type FollowUpEventSheetProps = {
  followUp: OfferedFollowUp;
  /** The new event takes this one's type, duration, customer, opportunity and location. */
  loggedEvent: EventDto;
  onClose: () => void;
  onCreated: () => void;
};

export function FollowUpEventSheet({
  followUp,
  loggedEvent,
  onClose,
  onCreated,
}: FollowUpEventSheetProps): ReactNode {
  const { user: organizer } = useSession();
  const submitWrite = useSubmitWrite();
  const [id] = useState(generateId);

  const form = useAppForm({
    values: {
      title: getFollowUpEventTitle(followUp),
      startAt: getFollowUpStart(loggedEvent, followUp.dueOn),
    },
    onSubmit: ({ title, startAt }) => {
      const { updatedAt, ...loggedValues } = toEventValues(loggedEvent);
      const values = { ...loggedValues, ...moveSpan(loggedEvent, startAt), title, inviteeIds: [] };
      return submitWrite(buildCreateEventWrite({ id, values, organizer, followUpId: followUp.id }));
    },
  });

  return (
    <FormSheet
      form={form}
      title="Create a follow-up event?"
      subtitle={joinDetails([loggedEvent.customerName, loggedEvent.location])}
      submitLabel="Create event"
      cancelLabel="Not now"
      onClose={onClose}
      onSaved={onCreated}
    >
      <Notice tone="success" message="Your work log is saved" />
      <TextField form={form} name="title" rule={EVENT_RULES.title} />
      <DateTimeField form={form} name="startAt" label="Start" isRequired />
    </FormSheet>
  );
}
