import type { StageDto, StageToolDto } from "@roundbook/backend/stages/dto/stage.dto";
import PlusIcon from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/controls/Button";
import { Avatar } from "@/components/display/Avatar";
import { Card } from "@/components/display/Card";
import { ListRow } from "@/components/display/ListRow";
import { EmptyState } from "@/components/states/EmptyState";
import { formatCount } from "@/lib/format/numbers";
import { joinDetails } from "@/lib/format/text";
import { TOOL_ICONS, TOOL_KIND_LABELS } from "./stage-display";
import { StageToolSheet } from "./StageToolSheet";

export function StageToolsCard({ stage }: { stage: StageDto }): ReactNode {
  const [sheet, setSheet] = useState<{ tool?: StageToolDto }>();
  return (
    <Card
      title="Tools"
      hasRows
      action={
        <Button variant="link" icon={PlusIcon} label="Add tool" onPress={() => setSheet({})} />
      }
    >
      {stage.tools.map((tool) => (
        <ListRow
          key={tool.id}
          title={tool.title}
          subtitle={joinDetails([
            TOOL_KIND_LABELS[tool.kind],
            tool.url ?? formatCount(tool.checklistItems.length, "item"),
          ])}
          leading={<Avatar icon={TOOL_ICONS[tool.kind]} />}
          onPress={() => setSheet({ tool })}
        />
      ))}
      {stage.tools.length === 0 && (
        <EmptyState
          message="No tools yet"
          detail="Checklists, documents and templates show on every opportunity in this stage."
        />
      )}
      {sheet && (
        <StageToolSheet stage={stage} tool={sheet.tool} onClose={() => setSheet(undefined)} />
      )}
    </Card>
  );
}
