import type { ReactNode } from "react";
import { CountBadge } from "../display/CountBadge";
import { Icon, type IconProps } from "../display/Icon";
import { useTheme } from "../theme/use-theme";
import { Touchable } from "./Touchable";

type IconButtonProps = IconProps & {
  label: string;
  onPress: () => unknown;
  count?: number;
  isDisabled?: boolean;
};

export function IconButton({
  label,
  onPress,
  count = 0,
  isDisabled,
  size = 22,
  ...icon
}: IconButtonProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={count > 0 ? `${label}, ${count}` : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={tw`h-11 min-w-11 flex-row items-center justify-center gap-1 rounded-lg`}
    >
      <Icon size={size} {...icon} />
      <CountBadge count={count} />
    </Touchable>
  );
}
