import type { Href } from "expo-router";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { goBack } from "@/lib/navigation";
import { Card } from "../display/Card";
import { Screen } from "../layout/Screen";
import { type FormFrameProps, useFormFrame } from "./use-form-frame";

/** A form as a route. Leaving it with changes, by any gesture or button, asks first. */
export function FormScreen<Values extends FieldValues>(
  props: FormFrameProps<Values> & { backTo: Href },
): ReactNode {
  const { title, subtitle, backTo, onSaved = () => goBack(backTo), children } = props;
  const frame = useFormFrame(props, { onCancel: () => goBack(backTo), onSaved });

  return (
    <Screen
      title={title}
      overline={subtitle}
      backTo={backTo}
      layout="form"
      width="narrow"
      footer={frame.footer}
    >
      {frame.draftNotice}
      <Card>{children}</Card>
    </Screen>
  );
}
