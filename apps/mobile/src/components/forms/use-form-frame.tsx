import type { PropsWithChildren, ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { View } from "react-native";
import { Button } from "../controls/Button";
import { Notice } from "../display/Notice";
import { requestConfirmation } from "../overlays/feedback";
import { useTheme } from "../theme/use-theme";
import { FormError } from "./FormError";
import type { AppForm } from "./use-app-form";
import { useDraft } from "./use-draft";

export type FormFrameProps<Values extends FieldValues> = PropsWithChildren<{
  form: AppForm<Values>;
  title: string;
  subtitle?: string;
  submitLabel?: string;
  cancelLabel?: string;
  /** For a write that cannot be queued. */
  needsConnection?: boolean;
  /** Makes half-written text survive the app being killed. Unique per record: `work-log:${eventId}`. */
  draftKey?: string;
  /** Runs after a successful submit. By default the form closes. */
  onSaved?: (values: Values) => unknown;
}>;

type FormFrame = {
  draftNotice: ReactNode;
  footer: ReactNode;
  /** Resolves to true when the form has no changes, or the user agrees to discard them. */
  confirmDiscard: () => Promise<boolean>;
};

/** What FormScreen and FormSheet share: the draft, the footer and the question before leaving. */
export function useFormFrame<Values extends FieldValues>(
  {
    form,
    submitLabel = "Save",
    cancelLabel = "Cancel",
    needsConnection,
    draftKey,
  }: FormFrameProps<Values>,
  handlers: { onCancel: () => unknown; onSaved: (values: Values) => unknown },
): FormFrame {
  const { tw, isWide } = useTheme();
  const draft = useDraft(form.fields, draftKey);

  const saveForm = async (): Promise<void> => {
    if (!(await form.submit())) return;
    await draft.discard();
    handlers.onSaved(form.fields.getValues());
  };

  const confirmDiscard = async (): Promise<boolean> => {
    const canLeave =
      !form.isDirty ||
      (await requestConfirmation({
        title: "Discard your changes?",
        message: "What you entered here has not been saved.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        isDestructive: true,
      }));
    if (canLeave) await draft.discard();
    return canLeave;
  };

  return {
    confirmDiscard,
    draftNotice: draft.isRestored && <Notice message="Your unsaved draft was restored" />,
    // The error sits beside the button, where it is seen however far the form is scrolled.
    footer: (
      <View style={tw`flex-1 gap-2`}>
        <FormError form={form} />
        <View style={tw`flex-row justify-end gap-2`}>
          <Button variant="secondary" label={cancelLabel} onPress={handlers.onCancel} />
          <Button
            label={submitLabel}
            onPress={saveForm}
            isBusy={form.isSubmitting}
            needsConnection={needsConnection}
            style={isWide ? tw`min-w-40` : tw`flex-1`}
          />
        </View>
      </View>
    ),
  };
}
