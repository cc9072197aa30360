import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useStore } from "@/lib/use-store";
import { Button } from "../controls/Button";
import { Text } from "../display/Text";
import { useTheme } from "../theme/use-theme";
import { confirmationStore } from "./feedback";
import { ModalFrame } from "./ModalFrame";
import { ModalPanel, type ModalPanelProps } from "./ModalPanel";

function OverlayFrame(props: ModalPanelProps): ReactNode {
  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={props.onClose}
      style={StyleSheet.absoluteFill}
    >
      <ModalPanel {...props} />
    </View>
  );
}

// An answer often closes the sheet beneath too. On iOS, dismissing a modal that still presents
// another dismisses only the upper one, which would leave the sheet blocking the app.
const DialogFrame = Platform.OS === "ios" ? OverlayFrame : ModalFrame;

export function ConfirmationDialog(): ReactNode {
  const { tw } = useTheme();
  const confirmation = useStore(confirmationStore);
  if (!confirmation) return null;
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = "Cancel",
    isDestructive,
    resolve,
  } = confirmation;
  const footer = (
    <>
      <Button
        variant="secondary"
        label={cancelLabel}
        onPress={() => resolve(false)}
        style={tw`flex-1`}
      />
      <Button
        variant={isDestructive ? "danger" : "primary"}
        label={confirmLabel}
        onPress={() => resolve(true)}
        style={tw`flex-1`}
      />
    </>
  );
  return (
    <DialogFrame title={title} onClose={() => resolve(false)} footer={footer}>
      <Text>{message}</Text>
    </DialogFrame>
  );
}
