import type { ReactNode } from "react";
import { Modal } from "react-native";
import { ModalPanel, type ModalPanelProps } from "./ModalPanel";

type ModalFrameProps = ModalPanelProps & {
  /** Drawn over the whole modal. */
  overlay?: ReactNode;
};

export function ModalFrame({ overlay, ...panel }: ModalFrameProps): ReactNode {
  return (
    // Not animated: iOS refuses to present a modal while the previous one is still being dismissed.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={panel.title}
      onRequestClose={panel.onClose}
      supportedOrientations={["portrait", "landscape"]}
    >
      <ModalPanel {...panel} />
      {overlay}
    </Modal>
  );
}
