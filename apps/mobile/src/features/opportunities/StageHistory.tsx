import type { OpportunityDto } from "@roundbook/backend/opportunities/dto/opportunity.dto";
import type { StageMoveDto } from "@roundbook/backend/opportunities/dto/stage-move.dto";
import PrinterIcon from "lucide-react-native/icons/printer";
import type { ReactNode } from "react";
import { IconButton } from "@/components/controls/IconButton";
import { Card } from "@/components/display/Card";
import { ListRow } from "@/components/display/ListRow";
import { Text } from "@/components/display/Text";
import { ShowMoreButton } from "@/components/layout/ShowMoreButton";
import { showErrorToast } from "@/components/overlays/feedback";
import { QueryFallback } from "@/components/states/QueryFallback";
import type { PagedQuery } from "@/lib/api/use-api-query";
import { formatDateTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { printHtml } from "@/lib/platform/print";
import { useSession } from "@/lib/session/account-context";
import { describeMove, listReportLines } from "./report-lines";
import { buildStageReportDocument } from "./stage-report-document";

function MoveRow({
  opportunity,
  move,
}: {
  opportunity: OpportunityDto;
  move: StageMoveDto;
}): ReactNode {
  const { company } = useSession();
  const printReport = (): Promise<void> =>
    printHtml(buildStageReportDocument(company.name, opportunity, move)).catch(showErrorToast);
  return (
    <ListRow
      title={describeMove(move)}
      subtitle={joinDetails([
        formatDateTime(move.createdAt),
        move.byUserName,
        move.kind === "stage_removed" && "Stage removed",
      ])}
      actions={
        move.report && (
          <IconButton
            icon={PrinterIcon}
            size={18}
            label={`Print the ${move.toStageName} report`}
            onPress={printReport}
          />
        )
      }
    >
      {listReportLines(move)
        .filter(({ text }) => text !== undefined)
        .map(({ key, label, text }) => (
          <Text key={key} selectable>
            <Text color="muted">{`${label}: `}</Text>
            {text}
          </Text>
        ))}
    </ListRow>
  );
}

type StageHistoryProps = { opportunity: OpportunityDto; query: PagedQuery<StageMoveDto> };

export function StageHistory({ opportunity, query }: StageHistoryProps): ReactNode {
  return (
    <Card title="Stage history" hasRows>
      {query.data?.map((move) => (
        <MoveRow key={move.id} opportunity={opportunity} move={move} />
      )) ?? <QueryFallback query={query} />}
      <ShowMoreButton query={query} />
    </Card>
  );
}
