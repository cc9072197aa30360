import type { EventDto } from "@roundbook/backend/events/dto/event.dto";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { Card } from "@/components/display/Card";
import { Text } from "@/components/display/Text";
import { QueryFallback } from "@/components/states/QueryFallback";
import { useContactsQuery } from "../contacts/contact-queries";
import { ContactRow } from "../contacts/ContactRow";
import { useCustomerQuery } from "../customers/customer-queries";
import { useCustomerFollowUpsQuery } from "../follow-ups/follow-up-queries";
import { FollowUpRow } from "../follow-ups/FollowUpRow";
import { useCustomerOpportunitiesQuery } from "../opportunities/opportunity-queries";
import { OpportunityRow } from "../opportunities/OpportunityRow";
import { StageToolsPanel } from "../opportunities/StageToolsPanel";
import { useStagesQuery } from "../stages/stage-queries";
import { useVisitsQuery } from "../visits/visit-queries";
import { VisitRow } from "../visits/VisitRow";
import { BriefSection } from "./BriefSection";

const MAX_SECTION_ROWS = 5;

function CustomerBrief({ event, customerId }: { event: EventDto; customerId: string }): ReactNode {
  // Every read starts here, so that no section waits for another's request.
  const { query: customerQuery, customer } = useCustomerQuery(customerId);
  const { query: contactsQuery, contacts } = useContactsQuery(customerId);
  const { query: visitsQuery, visits } = useVisitsQuery(customerId);
  const { query: followUpsQuery, followUps } = useCustomerFollowUpsQuery(customerId);
  const { query: opportunitiesQuery, opportunities } = useCustomerOpportunitiesQuery(
    customerId,
    "open",
  );
  useStagesQuery();

  if (!customer) {
    return (
      <Card title="Brief">
        <QueryFallback query={customerQuery} />
      </Card>
    );
  }

  const renderTabLink = (tab: string): ReactNode => (
    <Button
      variant="link"
      label="See all"
      accessibilityLabel={`See all ${tab}`}
      onPress={() => router.push(`/customers/${customerId}?tab=${tab}`)}
    />
  );
  const eventOpportunityFirst = opportunities && [
    ...opportunities.filter(({ id }) => id === event.opportunityId),
    ...opportunities.filter(({ id }) => id !== event.opportunityId),
  ];

  return (
    <>
      {customer.keyNotes ? (
        <Card title="Key notes">
          <Text selectable>{customer.keyNotes}</Text>
        </Card>
      ) : null}
      <BriefSection
        title="Contacts"
        action={renderTabLink("contacts")}
        query={contactsQuery}
        items={contacts?.slice(0, MAX_SECTION_ROWS)}
        renderItem={(contact) => <ContactRow contact={contact} />}
      />
      <BriefSection
        title="Last visit"
        action={renderTabLink("visits")}
        query={visitsQuery}
        items={visits?.filter(({ eventId }) => eventId !== event.id).slice(0, 1)}
        emptyMessage="No other visits yet."
        renderItem={(visit) => <VisitRow visit={visit} />}
      />
      <BriefSection
        title="What was promised"
        query={followUpsQuery}
        items={followUps?.filter(({ eventId }) => eventId !== event.id)}
        renderItem={(followUp) => <FollowUpRow followUp={followUp} />}
      />
      <BriefSection
        title="Open opportunities"
        action={renderTabLink("opportunities")}
        query={opportunitiesQuery}
        items={eventOpportunityFirst?.slice(0, MAX_SECTION_ROWS)}
        renderItem={(opportunity) => (
          <>
            <OpportunityRow opportunity={opportunity} />
            <StageToolsPanel opportunity={opportunity} />
          </>
        )}
      />
    </>
  );
}

/** What to know before meeting the event's customer, as a series of cards. */
export function EventBrief({ event }: { event: EventDto }): ReactNode {
  return event.customerId ? <CustomerBrief event={event} customerId={event.customerId} /> : null;
}
