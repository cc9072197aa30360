import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Text } from "@/components/display/Text";
import { useTheme } from "@/components/theme/use-theme";

const MAX_UNCOLLAPSED_LENGTH = 600;
const COLLAPSED_LINE_COUNT = 6;

export function TypedText({ text }: { text: string | undefined }): ReactNode {
  const { tw } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!text) return null;
  const isCollapsed = text.length > MAX_UNCOLLAPSED_LENGTH && !isExpanded;
  return (
    <View>
      <Text selectable numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </Text>
      {isCollapsed && (
        <Button
          variant="link"
          label="Show all"
          onPress={() => setIsExpanded(true)}
          style={tw`self-start`}
        />
      )}
    </View>
  );
}
