import { setStringAsync } from "expo-clipboard";
import { showToast } from "@/components/overlays/feedback";

export async function copyText(text: string, successMessage: string): Promise<void> {
  // A browser can refuse the write; a phone always resolves to true.
  if (await setStringAsync(text)) showToast(successMessage);
  else showToast("Could not copy. Select the text and copy it by hand.", { isError: true });
}
