import { useIsFocused, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import type { FieldValues } from "react-hook-form";
import { View } from "react-native";
import { guardHistoryButtons, preventTabClose } from "@/lib/platform/browser-tabs";
import { Button } from "../controls/Button";
import { Notice } from "../display/Notice";
import { requestConfirmation } from "../overlays/feedback";
import { useTheme } from "../theme/use-theme";
import { FormError } from "./FormError";
import { type DraftOptions, useDraft } from "./use-draft";

export type FormFrameProps<Values extends FieldValues> = PropsWithChildren<DraftOptions<Values>> & {
  submitLabel?: string;
  cancelLabel?: string;
  /** For a write that cannot be queued. */
  needsConnection?: boolean;
  /** Runs after a successful submit. By default the form closes. */
  onSaved?: (values: Values) => unknown;
};

type FormFrameOptions<Values> = {
  onCancel: () => unknown;
  onSaved: (values: Values) => unknown;
  /** Lets the route be removed without a question. */
  canLeave?: boolean;
};

type FormFrame = {
  draftNotice: ReactNode;
  footer: ReactNode;
  /** Resolves to true when the form has no changes, or the user agrees to discard them. */
  confirmDiscard: () => Promise<boolean>;
};

/** What FormScreen and FormSheet share: the draft, the footer and the question before leaving. */
export function useFormFrame<Values extends FieldValues>(
  props: FormFrameProps<Values>,
  { onCancel, onSaved, canLeave }: FormFrameOptions<Values>,
): FormFrame {
  const { form, submitLabel = "Save", cancelLabel = "Cancel", needsConnection, draftKey } = props;
  const { tw, isWide } = useTheme();
  const navigation = useNavigation();
  const draft = useDraft(props);
  const isSaved = useRef(false);

  const canLoseChanges = form.isDirty && (!draftKey || draft.hasSaveFailed);
  useEffect(() => (canLoseChanges ? preventTabClose() : undefined), [canLoseChanges]);

  const saveForm = async (): Promise<void> => {
    if (!(await form.submitValues())) return;
    isSaved.current = true;
    await draft.discard();
    onSaved(form.fields.getValues());
  };

  const confirmDiscard = async (): Promise<boolean> => {
    if (!form.isDirty) return true;
    const isConfirmed = await requestConfirmation({
      title: "Discard your changes?",
      message: "What you entered here has not been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
    if (isConfirmed) await draft.discard();
    return isConfirmed;
  };

  const guardsHistory = useIsFocused() && form.isDirty;
  const confirmLeaving = useEffectEvent(async () => isSaved.current || confirmDiscard());
  useEffect(
    () => (guardsHistory ? guardHistoryButtons(() => confirmLeaving()) : undefined),
    [guardsHistory],
  );

  // For a sheet this guards the screen under it.
  usePreventRemove(form.isDirty, ({ data }) => {
    if (isSaved.current || canLeave) navigation.dispatch(data.action);
    else
      void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return {
    confirmDiscard,
    draftNotice: draft.hasSaveFailed ? (
      <Notice tone="warning" message="This device has no space left to keep a draft" />
    ) : (
      draft.isRestored && <Notice message="Your unsaved draft was restored" />
    ),
    // The error sits beside the button, where it is seen however far the form is scrolled.
    footer: (
      <View style={tw`flex-1 gap-2`}>
        <FormError form={form} />
        <View style={tw`flex-row justify-end gap-2`}>
          <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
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
