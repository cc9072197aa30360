import { type Href, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useRef } from "react";
import type { FieldValues } from "react-hook-form";
import { goBack } from "@/lib/navigation";
import { Card } from "../display/Card";
import { Screen } from "../layout/Screen";
import { type FormFrameProps, useFormFrame } from "./use-form-frame";

/** A form as a route. Leaving it with changes, by any gesture or button, asks first. */
export function FormScreen<Values extends FieldValues>(
  props: FormFrameProps<Values> & { backTo: Href },
): ReactNode {
  const { form, title, subtitle, backTo, onSaved = () => goBack(backTo), children } = props;
  const navigation = useNavigation();
  const isSaved = useRef(false);
  const frame = useFormFrame(props, {
    onCancel: () => goBack(backTo),
    onSaved: (values) => {
      isSaved.current = true;
      return onSaved(values);
    },
  });

  usePreventRemove(form.isDirty, ({ data }) => {
    if (isSaved.current) navigation.dispatch(data.action);
    else
      void frame.confirmDiscard().then((canLeave) => canLeave && navigation.dispatch(data.action));
  });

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
