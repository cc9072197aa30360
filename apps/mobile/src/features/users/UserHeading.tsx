import type { ReactNode } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/display/Avatar";
import { Text } from "@/components/display/Text";
import { useTheme } from "@/components/theme/use-theme";

export function UserHeading({ name, detail }: { name: string; detail: string }): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-3`}>
      <Avatar name={name} size={52} isRound />
      <View style={tw`flex-1`}>
        <Text variant="heading" role="heading" aria-level={2}>
          {name}
        </Text>
        <Text variant="meta">{detail}</Text>
      </View>
    </View>
  );
}
