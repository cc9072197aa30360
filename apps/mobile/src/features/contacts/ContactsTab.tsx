import PlusIcon from "lucide-react-native/icons/plus";
import UsersIcon from "lucide-react-native/icons/users";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/controls/Button";
import { Card } from "@/components/display/Card";
import { EmptyState } from "@/components/states/EmptyState";
import { QueryFallback } from "@/components/states/QueryFallback";
import type { Customer } from "../customers/customer-queries";
import { type Contact, useContactsQuery } from "./contact-queries";
import { ContactFormSheet } from "./ContactFormSheet";
import { ContactMenu } from "./ContactMenu";
import { ContactRow } from "./ContactRow";

export function ContactsTab({ customer }: { customer: Customer }): ReactNode {
  const { query, contacts } = useContactsQuery(customer.id);
  const [openForm, setOpenForm] = useState<{ contact?: Contact }>();
  const { canEdit, ownerId } = customer;
  const addButton = canEdit && (
    <Button variant="link" icon={PlusIcon} label="Add contact" onPress={() => setOpenForm({})} />
  );

  const renderContact = (contact: Contact): ReactNode => (
    <ContactRow
      key={contact.id}
      contact={contact}
      menu={
        canEdit &&
        !contact.syncStatus && (
          <ContactMenu contact={contact} onEdit={() => setOpenForm({ contact })} />
        )
      }
    />
  );

  return (
    <>
      <Card title="Contacts" action={addButton} hasRows>
        {contacts?.map(renderContact) ?? <QueryFallback query={query} />}
        {contacts?.length === 0 && (
          <EmptyState
            icon={UsersIcon}
            message="No contacts yet"
            detail={!canEdit && ownerId === null ? "Claim this customer to add one." : undefined}
          />
        )}
      </Card>
      {openForm && (
        <ContactFormSheet
          customer={customer}
          contact={openForm.contact}
          onClose={() => setOpenForm(undefined)}
        />
      )}
    </>
  );
}
