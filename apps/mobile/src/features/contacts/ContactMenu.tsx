import PencilIcon from "lucide-react-native/icons/pencil";
import TrashIcon from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { ActionMenu } from "@/components/overlays/ActionMenu";
import { runAfterConfirmation } from "@/components/overlays/feedback";
import { type Contact, useDeleteContactMutation } from "./contact-queries";

export function ContactMenu({
  contact,
  onEdit,
}: {
  contact: Contact;
  onEdit: () => void;
}): ReactNode {
  const { mutateAsync: deleteContact } = useDeleteContactMutation();
  const confirmDeletion = (): Promise<void> =>
    runAfterConfirmation(
      {
        title: `Delete ${contact.name}?`,
        message: "The contact is removed from this customer.",
        confirmLabel: "Delete",
        isDestructive: true,
      },
      () => deleteContact(contact.id),
    );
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
