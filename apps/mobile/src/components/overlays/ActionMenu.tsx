import type { LucideIcon } from "lucide-react-native";
import EllipsisIcon from "lucide-react-native/icons/ellipsis";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useIsOnline } from "@/lib/offline/connectivity";
import { NEEDS_CONNECTION_HINT } from "../controls/Button";
import { IconButton } from "../controls/IconButton";
import { Touchable } from "../controls/Touchable";
import { Icon } from "../display/Icon";
import { Text } from "../display/Text";
import { useTheme } from "../theme/use-theme";
import { Sheet } from "./Sheet";

export type MenuAction = {
  label: string;
  icon: LucideIcon;
  onPress: () => unknown;
  isDestructive?: boolean;
  needsConnection?: boolean;
};

type ActionMenuProps = {
  title: string;
  label?: string;
  /** `false` entries are skipped, so an action can be written as `canEdit && { … }`. */
  actions: readonly (MenuAction | false)[];
};

/** The "…" button and its sheet. Renders nothing when no action applies. */
export function ActionMenu({ title, label = "More actions", actions }: ActionMenuProps): ReactNode {
  const { tw } = useTheme();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const availableActions = actions.filter((action) => action !== false);
  if (availableActions.length === 0) return null;

  const renderAction = (action: MenuAction): ReactNode => {
    const color = action.isDestructive ? "danger" : "main";
    const lacksConnection = action.needsConnection && !isOnline;
    const runAction = (): void => {
      setIsOpen(false);
      action.onPress();
    };
    return (
      <Touchable
        key={action.label}
        aria-label={action.label}
        disabled={lacksConnection}
        onPress={runAction}
        style={tw`min-h-12 flex-row items-center gap-3`}
      >
        <Icon icon={action.icon} color={color} />
        <Text variant="label" color={color} style={tw`flex-1`}>
          {action.label}
        </Text>
        {lacksConnection && (
          <Text variant="meta" color="main">
            {NEEDS_CONNECTION_HINT}
          </Text>
        )}
      </Touchable>
    );
  };

  return (
    <>
      <IconButton icon={EllipsisIcon} label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <View>{availableActions.map(renderAction)}</View>
        </Sheet>
      )}
    </>
  );
}
