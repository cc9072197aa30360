import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge } from "@/components/display/Badge";
import { Text } from "@/components/display/Text";
import type { Tone } from "@/components/display/tones";
import { useTheme } from "@/components/theme/use-theme";

type RemarkRowProps = { message: string; label?: string; tone?: Tone };

/** A sentence in full, with a badge at its right. */
export function RemarkRow({ message, label, tone }: RemarkRowProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-start gap-3 border-b border-divider px-4 py-3`}>
      <Text style={tw`flex-1`}>{message}</Text>
      {label !== undefined && <Badge label={label} tone={tone} />}
    </View>
  );
}
