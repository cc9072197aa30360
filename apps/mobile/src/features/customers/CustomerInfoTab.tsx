import type { ReactNode } from "react";
import { Card } from "@/components/display/Card";
import { DetailRow } from "@/components/display/DetailRow";
import { Text } from "@/components/display/Text";
import { formatFullDate, formatRelativeDate } from "@/lib/format/dates";
import { openAddress, openPhone } from "@/lib/platform/open-link";
import { useCustomerEventsQuery } from "../events/event-queries";
import { EventRow } from "../events/EventRow";
import { BriefingCard } from "../ownership/BriefingCard";
import type { Customer } from "./customer-queries";

export function CustomerInfoTab({ customer }: { customer: Customer }): ReactNode {
  const { id, phone, address, keyNotes, lastVisitAt, visitDueOn } = customer;
  const { events = [] } = useCustomerEventsQuery(id);
  return (
    <>
      <BriefingCard customerId={id} />
      <Card title="Key notes">
        <Text color={keyNotes ? "body" : "muted"} selectable>
          {keyNotes || "No key notes yet."}
        </Text>
      </Card>
      <Card title="Details" hasRows>
        <DetailRow label="Phone" value={phone} onPress={() => openPhone(phone ?? "")} />
        <DetailRow label="Address" value={address} onPress={() => openAddress(address ?? "")} />
        <DetailRow label="Tax ID" value={customer.taxId} />
        <DetailRow label="Group" value={customer.groupName} />
        <DetailRow label="Last visit" value={lastVisitAt && formatRelativeDate(lastVisitAt)} />
        {visitDueOn ? (
          <DetailRow label="Next visit due" value={formatRelativeDate(visitDueOn)} />
        ) : null}
        <DetailRow label="Added" value={formatFullDate(customer.createdAt)} />
      </Card>
      {events.length > 0 && (
        <Card title="Coming events" hasRows>
          {events.map((event) => (
            <EventRow key={event.id} event={event} />
          ))}
        </Card>
      )}
    </>
  );
}
