import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { Icon } from "@/components/display/Icon";
import { Text } from "@/components/display/Text";
import { SHADOWS } from "@/components/theme/palette";
import { useTheme } from "@/components/theme/use-theme";

type KpiCardProps = {
  icon: LucideIcon;
  label: string;
  value: string;
  detail?: string;
  isAlert?: boolean;
  onPress: () => void;
};

/** Smaller type keeps an exact amount whole in half the width of a phone. */
function getValueVariant({ length }: string, isWide: boolean): "title" | "heading" | "strong" {
  if (length <= (isWide ? 12 : 9)) return "title";
  return length <= (isWide ? 17 : 14) ? "heading" : "strong";
}

export function KpiCard({ icon, label, value, detail, isAlert, onPress }: KpiCardProps): ReactNode {
  const { tw, isWide } = useTheme();
  return (
    <Touchable
      aria-label={`${label}: ${value}${detail ? `, ${detail}` : ""}`}
      onPress={onPress}
      style={[tw`grow gap-0.5 rounded-xl border border-line bg-card px-3 py-2.5`, SHADOWS.card]}
    >
      <View style={tw`flex-row items-center gap-1.5`}>
        <Icon icon={icon} size={14} color="muted" />
        <Text variant="meta" style={tw`flex-1`}>
          {label}
        </Text>
      </View>
      <View style={tw`min-h-8 justify-center`}>
        <Text variant={getValueVariant(value, isWide)} color={isAlert ? "danger" : "main"}>
          {value}
        </Text>
      </View>
      {detail ? <Text variant="meta">{detail}</Text> : null}
    </Touchable>
  );
}
