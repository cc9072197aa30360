import { router } from "expo-router";
import ArrowRightLeftIcon from "lucide-react-native/icons/arrow-right-left";
import PencilIcon from "lucide-react-native/icons/pencil";
import TrashIcon from "lucide-react-native/icons/trash";
import UserCheckIcon from "lucide-react-native/icons/user-check";
import type { ReactNode } from "react";
import { ActionMenu } from "@/components/overlays/ActionMenu";
import { requestConfirmation, showErrorToast, showToast } from "@/components/overlays/feedback";
import { goBack } from "@/lib/navigation";
import { useHasRole } from "@/lib/session/account-context";
import { type Customer, useDeleteCustomerMutation, useIsCustomerUnsent } from "./customer-queries";

type CustomerMenuProps = {
  customer: Customer;
  onOpenSheet: (sheet: "assign" | "handover") => void;
};

export function CustomerMenu({ customer, onOpenSheet }: CustomerMenuProps): ReactNode {
  const { id, name, canEdit } = customer;
  const isManager = useHasRole("manager");
  const isUnsent = useIsCustomerUnsent(id);
  const { mutateAsync: deleteCustomer } = useDeleteCustomerMutation();
  if (!canEdit || isUnsent) return null;

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message:
        "It disappears from every list. Its past wins still count, and a manager can restore it.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteCustomer(id);
    showToast("Customer deleted");
    goBack("/customers");
  };
  const actions = [
    { label: "Edit", icon: PencilIcon, onPress: () => router.push(`/customers/${id}/edit`) },
    isManager && { label: "Assign", icon: UserCheckIcon, onPress: () => onOpenSheet("assign") },
    isManager && {
      label: "Handover",
      icon: ArrowRightLeftIcon,
      onPress: () => onOpenSheet("handover"),
    },
    {
      label: "Delete",
      icon: TrashIcon,
      isDestructive: true,
      onPress: () => confirmDeletion().catch(showErrorToast),
    },
  ];
  return (
    <ActionMenu
      title={name}
      actions={actions.map((action) => action && { ...action, needsConnection: true })}
    />
  );
}
