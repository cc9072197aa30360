import PencilIcon from "lucide-react-native/icons/pencil";
import TrashIcon from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { ActionMenu } from "@/components/overlays/ActionMenu";
import { requestConfirmation, showErrorToast } from "@/components/overlays/feedback";
import { type Contact, useDeleteContactMutation } from "./contact-queries";

export function ContactMenu({
  contact,
  onEdit,
}: {
  contact: Contact;
  onEdit: () => void;
}): ReactNode {
  const { mutateAsync: deleteContact } = useDeleteContactMutation();
  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${contact.name}?`,
      message: "The contact is removed from this customer.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) await deleteContact(contact.id).catch(showErrorToast);
  };
  return (
    <ActionMenu
      title={contact.name}
      label={`Actions for ${contact.name}`}
      actions={[
        { label: "Edit", icon: PencilIcon, needsConnection: true, onPress: onEdit },
        {
          label: "Delete",
          icon: TrashIcon,
          needsConnection: true,
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
