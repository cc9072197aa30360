import TrashIcon from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { runAfterConfirmation } from "@/components/overlays/feedback";
import { useStagesMutation } from "./stage-queries";

type RemoveItemButtonProps = {
  label: string;
  warning: string;
  removeItem: () => Promise<void>;
  onRemoved: () => void;
};

/** Removes a question or a tool, after a confirmation. */
export function RemoveItemButton({
  label,
  warning,
  removeItem,
  onRemoved,
}: RemoveItemButtonProps): ReactNode {
  const { mutateAsync, isPending } = useStagesMutation(removeItem);
  const confirmRemoval = (): Promise<void> =>
    runAfterConfirmation(
      {
        title: `${label}?`,
        message: warning,
        confirmLabel: "Remove",
        isDestructive: true,
      },
      () => mutateAsync().then(onRemoved),
    );
  return (
    <Button
      variant="danger"
      icon={TrashIcon}
      label={label}
      isBusy={isPending}
      needsConnection
      onPress={confirmRemoval}
    />
  );
}
