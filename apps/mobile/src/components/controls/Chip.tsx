import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import XIcon from "lucide-react-native/icons/x";
import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Icon } from "../display/Icon";
import { Text } from "../display/Text";
import { useTheme } from "../theme/use-theme";
import { Touchable } from "./Touchable";

type ChipProps = {
  label: string;
  onPress: () => void;
  isActive?: boolean;
  /** "open" leads to choices, "toggle" switches on and off, and "apply" fills in a suggestion. */
  action?: "open" | "toggle" | "apply" | "remove";
};

export function Chip({ label, onPress, isActive = false, action = "open" }: ChipProps): ReactNode {
  const { tw } = useTheme();
  const color = isActive ? "accent" : "main";
  return (
    <Touchable
      role={action === "toggle" ? "checkbox" : "button"}
      aria-checked={action === "toggle" ? isActive : undefined}
      aria-label={action === "remove" ? `Remove ${label}` : label}
      onPress={onPress}
      style={tw`min-h-11 max-w-72 justify-center`}
    >
      <View
        style={tw.style(
          "min-h-8 flex-row items-center gap-1 rounded-full border px-3",
          isActive ? "border-accent-mark bg-accent-fill" : "border-control bg-card",
        )}
      >
        <Text variant="label" color={color} numberOfLines={1} style={tw`shrink`}>
          {label}
        </Text>
        {action === "open" && <Icon icon={ChevronDownIcon} size={14} color={color} />}
        {action === "remove" && <Icon icon={XIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** One scrolling row on a phone, wrapping rows on a wide screen. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  const { tw, isWide } = useTheme();
  // One element type for both widths, so that rotating the device does not close a chip's sheet.
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={tw`-mx-4 shrink-0 grow-0`}
      contentContainerStyle={tw.style("gap-x-2 px-4", isWide && "w-full flex-wrap")}
    >
      {children}
    </ScrollView>
  );
}
