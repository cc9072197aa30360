import { type ReactNode, useEffect, useId } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Store } from "@/lib/store";
import { useStore } from "@/lib/use-store";
import { Button } from "../controls/Button";
import { Text } from "../display/Text";
import { SHADOWS } from "../theme/palette";
import { useTheme } from "../theme/use-theme";
import { ConfirmationDialog } from "./ConfirmationDialog";
import { hideToast, toastStore } from "./feedback";

const hostIdsStore = new Store<string[]>([]);

function ToastView(): ReactNode {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useStore(toastStore);
  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);
  if (!toast) return null;

  const { message, isError, action } = toast;
  const runAction = (): void => {
    hideToast();
    action?.onPress();
  };
  return (
    <View
      pointerEvents={action ? "box-none" : "none"}
      style={[tw`absolute inset-x-4 items-center`, { bottom: insets.bottom + 140 }]}
    >
      <View
        role={isError ? "alert" : "status"}
        style={[
          tw.style(
            "min-h-11 max-w-full flex-row items-center gap-4 rounded-xl border px-4",
            isError ? "border-danger bg-danger-fill" : "border-accent-mark bg-accent-fill",
          ),
          SHADOWS.lifted,
        ]}
      >
        <Text variant="label" color={isError ? "danger" : "main"} style={tw`shrink py-2`}>
          {message}
        </Text>
        {action && <Button variant="link" label={action.label} onPress={runAction} />}
      </View>
    </View>
  );
}

/**
 * Draws confirmations and toasts. The app's root and every open sheet mount one, and only the
 * latest draws, because a sheet is a native modal, which covers everything outside it.
 */
export function FeedbackHost(): ReactNode {
  const hostId = useId();
  useEffect(() => {
    hostIdsStore.setValue([...hostIdsStore.getValue(), hostId]);
    return () => hostIdsStore.setValue(hostIdsStore.getValue().filter((id) => id !== hostId));
  }, [hostId]);
  if (useStore(hostIdsStore).at(-1) !== hostId) return null;
  return (
    <>
      <ToastView />
      <ConfirmationDialog />
    </>
  );
}
