import type { ReactNode } from "react";
import { FeedbackHost } from "./FeedbackHost";
import { ModalFrame, type ModalFrameProps } from "./ModalFrame";

/** A short task over the current screen. It is open while it is rendered. */
export function Sheet(props: Omit<ModalFrameProps, "overlay">): ReactNode {
  return <ModalFrame {...props} overlay={<FeedbackHost />} />;
}
