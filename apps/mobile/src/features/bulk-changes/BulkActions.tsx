import type { BulkResultDto } from "@roundbook/backend/bulk-changes/dto/bulk-change.dto";
import ArrowRightLeftIcon from "lucide-react-native/icons/arrow-right-left";
import FoldersIcon from "lucide-react-native/icons/folders";
import TagIcon from "lucide-react-native/icons/tag";
import UserCheckIcon from "lucide-react-native/icons/user-check";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { showToast } from "@/components/overlays/feedback";
import { useTheme } from "@/components/theme/use-theme";
import { formatCount, formatNumber } from "@/lib/format/numbers";
import { useHasRole } from "@/lib/session/account-context";
import { BulkAssignSheet } from "./BulkAssignSheet";
import { BulkGroupSheet } from "./BulkGroupSheet";
import { BulkHandoverSheet } from "./BulkHandoverSheet";
import { BulkTagSheet } from "./BulkTagSheet";
import type { CustomerSelection } from "./use-customer-selection";

const MANAGER_ACTIONS = [
  { label: "Assign", icon: UserCheckIcon, Sheet: BulkAssignSheet },
  { label: "Handover", icon: ArrowRightLeftIcon, Sheet: BulkHandoverSheet },
];

const COMMON_ACTIONS = [
  { label: "Set group", icon: FoldersIcon, Sheet: BulkGroupSheet },
  { label: "Tags", icon: TagIcon, Sheet: BulkTagSheet },
];

/** The footer of the customer list while customers are being selected. */
export function BulkActions({ selection }: { selection: CustomerSelection }): ReactNode {
  const { tw, isWide } = useTheme();
  const actions = useHasRole("manager") ? [...MANAGER_ACTIONS, ...COMMON_ACTIONS] : COMMON_ACTIONS;
  const [openAction, setOpenAction] = useState<(typeof actions)[number]>();

  const finishChange = ({ changedCount }: BulkResultDto): void => {
    const unchangedCount = selection.count - changedCount;
    const changed = `${formatCount(changedCount, "customer")} changed`;
    showToast(
      unchangedCount > 0 ? `${changed}, ${formatNumber(unchangedCount)} unchanged` : changed,
    );
    selection.stop();
  };

  return (
    <View style={tw`flex-1 flex-row flex-wrap justify-end gap-2`}>
      {actions.map((action) => (
        <Button
          key={action.label}
          variant="secondary"
          label={action.label}
          icon={isWide ? action.icon : undefined}
          isDisabled={selection.count === 0}
          onPress={() => setOpenAction(action)}
          style={!isWide && tw`grow px-2`}
        />
      ))}
      {openAction && (
        <openAction.Sheet
          selection={selection.request}
          subtitle={formatCount(selection.count, "customer")}
          onChanged={finishChange}
          onClose={() => setOpenAction(undefined)}
        />
      )}
    </View>
  );
}
