import type { PropsWithChildren, ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { Notice } from "@/components/display/Notice";
import { FormSheet } from "@/components/forms/FormSheet";
import type { AppForm } from "@/components/forms/use-app-form";
import { isCreation } from "@/lib/offline/outbox-item";
import { RefusalNotice } from "../RefusalNotice";
import { isTargetUnavailable } from "../refused-change";
import type { CorrectionProps } from "./use-correction-form";

type CorrectionFrameProps<Values extends FieldValues> = PropsWithChildren<CorrectionProps> & {
  form: AppForm<Values>;
  /** Shown under the reason: how to correct the change. */
  hint?: string;
};

export function CorrectionFrame<Values extends FieldValues>(
  props: CorrectionFrameProps<Values>,
): ReactNode {
  const { change, form, hint, onClose, children } = props;
  const { item, theirText } = change;
  const becomesNewRecord = !isCreation(item) && isTargetUnavailable(item);
  return (
    <FormSheet form={form} title="Edit and send again" subtitle={item.title} onClose={onClose}>
      {theirText ? (
        <Notice tone="warning" message="Their version" detail={theirText} />
      ) : (
        <RefusalNotice
          item={item}
          detail={becomesNewRecord ? "Saving adds it as a new one." : hint}
        />
      )}
      {children}
    </FormSheet>
  );
}
