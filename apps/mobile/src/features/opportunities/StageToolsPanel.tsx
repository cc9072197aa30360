import type { OpportunityDto } from "@roundbook/backend/opportunities/dto/opportunity.dto";
import type { StageToolDto } from "@roundbook/backend/stages/dto/stage.dto";
import { openBrowserAsync } from "expo-web-browser";
import ExternalLinkIcon from "lucide-react-native/icons/external-link";
import type { ReactNode } from "react";
import { Icon } from "@/components/display/Icon";
import { ListRow } from "@/components/display/ListRow";
import { showErrorToast } from "@/components/overlays/feedback";
import { QueryFallback } from "@/components/states/QueryFallback";
import { TOOL_ICONS } from "../stages/stage-display";
import { useStagesQuery } from "../stages/stage-queries";
import { Checklist } from "./Checklist";

function ToolLink({ tool, url }: { tool: StageToolDto; url: string }): ReactNode {
  return (
    <ListRow
      title={tool.title}
      leading={<Icon icon={TOOL_ICONS[tool.kind]} color="accent" />}
      trailing={<Icon icon={ExternalLinkIcon} size={18} color="muted" />}
      onPress={() => void openBrowserAsync(url).catch(showErrorToast)}
    />
  );
}

type StageToolsPanelProps = { opportunity: OpportunityDto; emptyState?: ReactNode };

/** The tools of the opportunity's current stage, as rows for a Card with `hasRows`. */
export function StageToolsPanel({ opportunity, emptyState }: StageToolsPanelProps): ReactNode {
  const query = useStagesQuery();
  if (!query.data) return <QueryFallback query={query} />;
  const tools = query.data.find(({ id }) => id === opportunity.stageId)?.tools ?? [];
  if (tools.length === 0) return emptyState;
  return tools.map((tool) =>
    tool.url ? (
      <ToolLink key={tool.id} tool={tool} url={tool.url} />
    ) : (
      <Checklist key={tool.id} tool={tool} opportunity={opportunity} />
    ),
  );
}
