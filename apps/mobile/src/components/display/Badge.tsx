import type { ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "../theme/use-theme";
import { Text } from "./Text";
import { type Tone, TONES } from "./tones";

export function Badge({ label, tone = "neutral" }: { label: string; tone?: Tone }): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`max-w-full rounded-full bg-${TONES[tone].fill} px-2.5 py-0.5`}>
      <Text variant="caption" color={TONES[tone].text} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
