import type {
  OpportunityCardDto,
  OpportunityDto,
} from "@roundbook/backend/opportunities/dto/opportunity.dto";
import type { ReactNode } from "react";
import { Badge } from "@/components/display/Badge";
import { formatDate } from "@/lib/format/dates";
import { formatCount } from "@/lib/format/numbers";
import { useCompanyToday } from "@/lib/session/account-context";
import { STAGE_TONES } from "../stages/stage-display";

type OpportunityBadgesProps = { opportunity: OpportunityCardDto; hidesDate?: boolean };

/** The opportunity's warnings, or its closing date when it has none. */
export function OpportunityBadges({ opportunity, hidesDate }: OpportunityBadgesProps): ReactNode {
  const { closedAt, expectedClose, quietDays } = opportunity;
  const today = useCompanyToday();
  const isPastClose = closedAt === null && expectedClose < today;
  if (quietDays === null && !isPastClose) {
    return hidesDate ? null : <Badge label={formatDate(closedAt ?? expectedClose)} />;
  }
  return (
    <>
      {quietDays !== null && (
        <Badge tone="warning" label={`Quiet ${formatCount(quietDays, "day")}`} />
      )}
      {isPastClose && <Badge tone="danger" label="Overdue" />}
    </>
  );
}

export function StageBadge({ opportunity }: { opportunity: OpportunityDto }): ReactNode {
  const { stageName, stagePercent, stageKind } = opportunity;
  return <Badge label={`${stageName} · ${stagePercent}%`} tone={STAGE_TONES[stageKind]} />;
}
