import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { GradientFill } from "../display/GradientFill";
import { Icon } from "../display/Icon";
import { SHADOWS } from "../theme/palette";
import { useTheme } from "../theme/use-theme";
import { Touchable } from "./Touchable";

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FAB_CLEARANCE = 88;

type FabProps = { label: string; onPress: () => unknown; bottomInset: number };

export function Fab({ label, onPress, bottomInset }: FabProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        tw`absolute right-4 h-14 w-14 items-center justify-center rounded-2xl`,
        SHADOWS.lifted,
        { bottom: bottomInset + 16 },
      ]}
    >
      <GradientFill radius={16} />
      <Icon icon={PlusIcon} size={24} color="inverse" />
    </Touchable>
  );
}
