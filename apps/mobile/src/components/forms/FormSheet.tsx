import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { Sheet } from "../overlays/Sheet";
import { type FormFrameProps, useFormFrame } from "./use-form-frame";

/** A short form over the current screen. Closing it with changes asks first. */
export function FormSheet<Values extends FieldValues>(
  props: FormFrameProps<Values> & { onClose: () => void },
): ReactNode {
  const { form, title, subtitle, onClose, onSaved = () => onClose(), children } = props;
  // A submit can itself leave the screen, as removing a stage does.
  const frame = useFormFrame(props, {
    onCancel: requestClose,
    onSaved,
    canLeave: form.isSubmitting,
  });

  function requestClose(): void {
    void frame.confirmDiscard().then((canLeave) => canLeave && onClose());
  }

  return (
    <Sheet title={title} subtitle={subtitle} onClose={requestClose} footer={frame.footer}>
      {frame.draftNotice}
      {children}
    </Sheet>
  );
}
