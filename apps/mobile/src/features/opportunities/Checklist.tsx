import type {
  ChecklistTickDto,
  OpportunityDto,
} from "@roundbook/backend/opportunities/dto/opportunity.dto";
import type { StageToolDto } from "@roundbook/backend/stages/dto/stage.dto";
import type { ReactNode } from "react";
import { View } from "react-native";
import { NEEDS_CONNECTION_HINT } from "@/components/controls/Button";
import { Checkbox } from "@/components/controls/Checkbox";
import { Icon } from "@/components/display/Icon";
import { ListRow } from "@/components/display/ListRow";
import { Text } from "@/components/display/Text";
import { useTheme } from "@/components/theme/use-theme";
import { formatDateTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { useIsOnline } from "@/lib/offline/connectivity";
import { TOOL_ICONS } from "../stages/stage-display";
import { useSetTickMutation } from "./opportunity-queries";

type ChecklistProps = { tool: StageToolDto; opportunity: OpportunityDto };

function findTick(
  { tool, opportunity }: ChecklistProps,
  item: string,
): ChecklistTickDto | undefined {
  return opportunity.ticks.find((tick) => tick.toolId === tool.id && tick.item === item);
}

function ChecklistItem(props: ChecklistProps & { item: string; isDisabled: boolean }): ReactNode {
  const { tool, opportunity, item, isDisabled } = props;
  const mutation = useSetTickMutation(opportunity.id);
  const tick = findTick(props, item);
  return (
    <Checkbox
      label={item}
      detail={tick && joinDetails([tick.userName, formatDateTime(tick.createdAt)])}
      isChecked={mutation.isPending ? mutation.variables.ticked : tick !== undefined}
      isDisabled={isDisabled}
      onChange={(ticked) => mutation.mutate({ toolId: tool.id, item, ticked })}
    />
  );
}

export function Checklist(props: ChecklistProps): ReactNode {
  const { title, checklistItems } = props.tool;
  const { canEdit } = props.opportunity;
  const { tw } = useTheme();
  const isOnline = useIsOnline();
  const tickCount = checklistItems.filter((item) => findTick(props, item)).length;
  return (
    <ListRow
      title={title}
      subtitle={canEdit && !isOnline ? NEEDS_CONNECTION_HINT : undefined}
      leading={<Icon icon={TOOL_ICONS.checklist} color="accent" />}
      trailing={<Text variant="meta">{`${tickCount} of ${checklistItems.length}`}</Text>}
    >
      <View style={tw`-mb-2`}>
        {checklistItems.map((item) => (
          <ChecklistItem key={item} {...props} item={item} isDisabled={!canEdit || !isOnline} />
        ))}
      </View>
    </ListRow>
  );
}
