import { printAsync } from "expo-print";
import { Platform } from "react-native";
import type { Html } from "../print/html";

const FRAME_ID = "print-frame";
// In points. iOS ignores the stylesheet's @page margin.
const IOS_MARGINS = { top: 56, bottom: 56, left: 51, right: 51 };

// In a browser expo-print ignores `html` and prints the app's own page.
function printInFrame(markup: string): void {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement("iframe");
  frame.id = FRAME_ID;
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0; visibility: hidden";
  frame.onload = () => frame.contentWindow?.print();
  frame.srcdoc = markup;
  document.body.append(frame);
}

/** Opens the system's print dialog, which can also save or share a PDF. */
export async function printHtml({ markup }: Html): Promise<void> {
  if (Platform.OS === "web") return printInFrame(markup);
  try {
    await printAsync({ html: markup, margins: IOS_MARGINS });
  } catch (error) {
    // iOS rejects with this code when the user closes the dialog without printing.
    if ((error as { code?: string }).code !== "ERR_PRINT_INCOMPLETE") throw error;
  }
}
