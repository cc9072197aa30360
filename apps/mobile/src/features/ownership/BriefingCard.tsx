import CheckIcon from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { Card } from "@/components/display/Card";
import { showErrorToast } from "@/components/overlays/feedback";
import { useTheme } from "@/components/theme/use-theme";
import { FollowUpRow } from "../follow-ups/FollowUpRow";
import { OpportunityRow } from "../opportunities/OpportunityRow";
import { VisitRow } from "../visits/VisitRow";
import { BriefingEventRow, BriefingSection, HandoverNote } from "./BriefingRows";
import { useBriefingQuery, useMarkHandoverReadMutation } from "./ownership-queries";

/** Renders nothing unless the user has an unread handover of this customer. */
export function BriefingCard({ customerId }: { customerId: string }): ReactNode {
  const { tw } = useTheme();
  const { data: briefing } = useBriefingQuery(customerId);
  const { mutateAsync: markRead, isPending } = useMarkHandoverReadMutation();
  const newestHandover = briefing?.handovers[0];
  if (!newestHandover) return null;

  const readButton = (
    <Button
      variant="link"
      icon={CheckIcon}
      label="Mark as read"
      needsConnection
      isBusy={isPending}
      onPress={() => markRead(newestHandover.id).catch(showErrorToast)}
    />
  );
  return (
    <Card title="Handover briefing" action={readButton} hasRows style={tw`border-accent-mark`}>
      {briefing.handovers.map((handover) => (
        <HandoverNote key={handover.id} handover={handover} />
      ))}
      <BriefingSection title="Last visits">
        {briefing.lastVisits.map((visit) => (
          <VisitRow key={visit.id} visit={visit} />
        ))}
      </BriefingSection>
      <BriefingSection title="Open follow-ups">
        {briefing.openFollowUps.map((followUp) => (
          <FollowUpRow key={followUp.id} followUp={followUp} />
        ))}
      </BriefingSection>
      <BriefingSection title="Open opportunities">
        {briefing.openOpportunities.map((opportunity) => (
          <OpportunityRow key={opportunity.id} opportunity={opportunity} />
        ))}
      </BriefingSection>
      <BriefingSection title="Coming events">
        {briefing.comingEvents.map((event) => (
          <BriefingEventRow key={event.id} event={event} />
        ))}
      </BriefingSection>
    </Card>
  );
}
