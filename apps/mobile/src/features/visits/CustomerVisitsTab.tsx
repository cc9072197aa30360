import MapPinIcon from "lucide-react-native/icons/map-pin";
import { type ReactNode, useState } from "react";
import { Card } from "@/components/display/Card";
import { Text } from "@/components/display/Text";
import { ShowMoreButton } from "@/components/layout/ShowMoreButton";
import { EmptyState } from "@/components/states/EmptyState";
import { QueryFallback } from "@/components/states/QueryFallback";
import { useSession } from "@/lib/session/account-context";
import { useVisitsQuery, type Visit } from "./visit-queries";
import type { VisitedCustomer } from "./visit-writes";
import { VisitFormSheet } from "./VisitFormSheet";
import { VisitRow } from "./VisitRow";

export function CustomerVisitsTab({ customer }: { customer: VisitedCustomer }): ReactNode {
  const { user } = useSession();
  const { query, visits } = useVisitsQuery(customer.id);
  const [editedVisit, setEditedVisit] = useState<Visit>();
  if (!visits) return <QueryFallback query={query} />;

  const renderVisit = (visit: Visit): ReactNode =>
    visit.authorId === user.id ? (
      <VisitRow
        key={visit.id}
        visit={visit}
        trailing={
          <Text variant="strong" color="accent">
            Edit
          </Text>
        }
        onPress={() => setEditedVisit(visit)}
      />
    ) : (
      <VisitRow key={visit.id} visit={visit} />
    );

  return (
    <>
      <Card hasRows>
        {visits.map(renderVisit)}
        {visits.length === 0 && (
          <EmptyState
            icon={MapPinIcon}
            message="No visits yet"
            detail="Log a visit, or write the work log of an event with this customer."
          />
        )}
        <ShowMoreButton query={query} />
      </Card>
      {editedVisit && (
        <VisitFormSheet
          customer={customer}
          visit={visits.find(({ id }) => id === editedVisit.id) ?? editedVisit}
          onClose={() => setEditedVisit(undefined)}
        />
      )}
    </>
  );
}
