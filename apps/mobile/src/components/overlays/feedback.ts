import { Keyboard } from "react-native";
import { getErrorMessage } from "@/lib/api/api-error";
import { Store } from "@/lib/store";

const TOAST_DURATION_MS = 5000;

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

export type Toast = {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

export const confirmationStore = new Store<
  (Confirmation & { resolve: (isConfirmed: boolean) => void }) | undefined
>(undefined);

export const toastStore = new Store<Toast | undefined>(undefined);

/** Alert.alert does nothing in a browser, so confirmations use the app's own dialog. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  // KeyboardAvoidingView does not avoid a keyboard that was open before it mounted.
  Keyboard.dismiss();
  confirmationStore.getValue()?.resolve(false);
  return new Promise((resolve) => {
    confirmationStore.setValue({
      ...confirmation,
      resolve: (isConfirmed) => {
        confirmationStore.setValue(undefined);
        resolve(isConfirmed);
      },
    });
  });
}

let toastTimer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(toastTimer);
  toastStore.setValue(undefined);
}

export function showToast(message: string, options?: Omit<Toast, "message">): void {
  clearTimeout(toastTimer);
  toastStore.setValue({ message, ...options });
  toastTimer = setTimeout(hideToast, TOAST_DURATION_MS);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { isError: true });
}

/** Runs `action` if the user agrees. Its error shows as a toast. */
export async function runAfterConfirmation(
  confirmation: Confirmation,
  action: () => Promise<unknown>,
): Promise<void> {
  if (await requestConfirmation(confirmation)) await action().catch(showErrorToast);
}
