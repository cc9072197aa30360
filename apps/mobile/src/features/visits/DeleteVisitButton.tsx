import TrashIcon from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { runAfterConfirmation, showToast } from "@/components/overlays/feedback";
import { useDeleteVisitMutation, type Visit } from "./visit-queries";

type DeleteVisitButtonProps = {
  visit: Visit;
  onDeleted: () => void;
};

export function DeleteVisitButton({ visit, onDeleted }: DeleteVisitButtonProps): ReactNode {
  const mutation = useDeleteVisitMutation();

  const deleteVisit = (): Promise<void> =>
    runAfterConfirmation(
      {
        title: "Delete this visit?",
        message: visit.workLogId
          ? "Its work log and follow-up are deleted with it."
          : "It is removed from the customer's visits and from your figures.",
        confirmLabel: "Delete",
        isDestructive: true,
      },
      async () => {
        await mutation.mutateAsync(visit.id);
        onDeleted();
        showToast("Visit deleted");
      },
    );

  return (
    <Button
      variant="danger"
      icon={TrashIcon}
      label="Delete visit"
      needsConnection
      isDisabled={visit.syncStatus !== undefined}
      isBusy={mutation.isPending}
      onPress={deleteVisit}
    />
  );
}
