import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { FeedbackHost } from "./FeedbackHost";
import { ModalFrame } from "./ModalFrame";
import type { ModalPanelProps } from "./ModalPanel";

/** A short task over the current screen. It is open while it is rendered. */
export function Sheet(props: ModalPanelProps): ReactNode {
  // A modal covers the whole app, also a screen that a toast or a link has opened meanwhile.
  return useIsFocused() && <ModalFrame {...props} overlay={<FeedbackHost />} />;
}
