import { validateEventSpan } from "@roundbook/domain/events";
import { type ReactNode, useEffect, useRef } from "react";
import { useWatch } from "react-hook-form";
import { DateTimeField } from "@/components/forms/DateTimeField";
import type { AppForm } from "@/components/forms/use-app-form";
import type { EventValues } from "./event-values";
import { OverlapWarning } from "./OverlapWarning";

/** Start and end. Moving the start moves the end with it. */
export function EventTimeFields({
  form,
  eventId,
}: {
  form: AppForm<EventValues>;
  eventId: string;
}): ReactNode {
  const [startAt, endAt] = useWatch({ control: form.fields.control, name: ["startAt", "endAt"] });
  const isValidSpan = startAt !== "" && endAt !== "" && !validateEventSpan({ startAt, endAt });
  const lastDurationMs = useRef(0);
  useEffect(() => {
    if (isValidSpan) lastDurationMs.current = Date.parse(endAt) - Date.parse(startAt);
  }, [isValidSpan, startAt, endAt]);

  const moveEnd = (newStartAt: string): void => {
    const newEndAt = new Date(Date.parse(newStartAt) + lastDurationMs.current).toISOString();
    form.fields.setValue("endAt", newEndAt, { shouldDirty: true, shouldValidate: true });
  };

  return (
    <>
      <DateTimeField form={form} name="startAt" label="Start" isRequired onPick={moveEnd} />
      <DateTimeField
        form={form}
        name="endAt"
        label="End"
        isRequired
        validate={(_endAt, values) => validateEventSpan(values)}
      />
      {isValidSpan && <OverlapWarning span={{ startAt, endAt }} eventId={eventId} />}
    </>
  );
}
