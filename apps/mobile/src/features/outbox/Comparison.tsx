import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/display/Text";
import { useTheme } from "@/components/theme/use-theme";
import { TypedText } from "./TypedText";

/** Two versions of a text, side by side. */
export function Comparison({
  textsByLabel,
}: {
  textsByLabel: Record<string, string | undefined>;
}): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row gap-2`}>
      {Object.entries(textsByLabel).map(([label, text]) => (
        <View
          key={label}
          role="group"
          aria-label={label}
          style={tw`flex-1 gap-1 rounded-lg border border-line bg-page p-3`}
        >
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <TypedText text={text} />
        </View>
      ))}
    </View>
  );
}
