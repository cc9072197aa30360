import type { CustomerDto } from "@roundbook/backend/customers/dto/customer.dto";
import { router } from "expo-router";
import KanbanIcon from "lucide-react-native/icons/kanban";
import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { Card } from "@/components/display/Card";
import { ShowMoreButton } from "@/components/layout/ShowMoreButton";
import { EmptyState } from "@/components/states/EmptyState";
import { QueryFallback } from "@/components/states/QueryFallback";
import { useCustomerOpportunitiesQuery } from "./opportunity-queries";
import { OpportunityRow } from "./OpportunityRow";

export function CustomerOpportunitiesTab({ customer }: { customer: CustomerDto }): ReactNode {
  const open = useCustomerOpportunitiesQuery(customer.id, "open");
  const closed = useCustomerOpportunitiesQuery(customer.id, "closed");
  const params = { customerId: customer.id, customerName: customer.name };
  const needsClaim = !customer.canEdit && customer.ownerId === null;
  const createButton = customer.canEdit && (
    <Button
      variant="link"
      icon={PlusIcon}
      label="New opportunity"
      needsConnection
      onPress={() => router.push({ pathname: "/opportunities/new", params })}
    />
  );

  return (
    <>
      <Card title="Open opportunities" action={createButton} hasRows>
        {open.opportunities?.map((opportunity) => (
          <OpportunityRow key={opportunity.id} opportunity={opportunity} />
        )) ?? <QueryFallback query={open.query} />}
        {open.opportunities?.length === 0 && (
          <EmptyState
            icon={KanbanIcon}
            message="No open opportunities"
            detail={needsClaim ? "Claim this customer to open one." : undefined}
          />
        )}
        <ShowMoreButton query={open.query} />
      </Card>
      {Boolean(closed.opportunities?.length) && (
        <Card title="Won and lost" hasRows>
          {closed.opportunities?.map((opportunity) => (
            <OpportunityRow key={opportunity.id} opportunity={opportunity} />
          ))}
          <ShowMoreButton query={closed.query} />
        </Card>
      )}
    </>
  );
}
