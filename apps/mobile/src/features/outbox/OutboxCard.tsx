import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { Button, type ButtonProps } from "@/components/controls/Button";
import { Avatar } from "@/components/display/Avatar";
import { Card } from "@/components/display/Card";
import { Text } from "@/components/display/Text";
import { useTheme } from "@/components/theme/use-theme";
import { copyText } from "@/lib/platform/clipboard";

export type OutboxCardProps = PropsWithChildren<{
  icon: LucideIcon;
  title: string;
  subtitle: string;
  /** What Copy puts on the clipboard. */
  text?: string;
  /** The buttons before Copy and Discard. */
  actions: (ButtonProps | false | undefined)[];
  onDiscard?: () => unknown;
}>;

/** The frame of one queued write or draft. */
export function OutboxCard(props: OutboxCardProps): ReactNode {
  const { icon, title, subtitle, text, actions, onDiscard, children } = props;
  const { tw, isWide } = useTheme();
  const buttons: OutboxCardProps["actions"] = [
    ...actions,
    text ? { label: "Copy", onPress: () => copyText(text, "Text copied") } : undefined,
    onDiscard && { label: "Discard", variant: "danger", onPress: onDiscard },
  ];
  return (
    <View role="group" aria-label={title}>
      <Card>
        <View style={tw`flex-row items-center gap-3`}>
          <Avatar icon={icon} isRound />
          <View style={tw`flex-1`}>
            <Text variant="strong" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="meta" numberOfLines={2}>
              {subtitle}
            </Text>
          </View>
        </View>
        {children}
        <View style={tw`flex-row flex-wrap gap-2`}>
          {buttons.map(
            (button) =>
              button && (
                <Button
                  key={button.label}
                  variant="secondary"
                  style={isWide ? tw`min-w-24` : tw`grow px-2`}
                  {...button}
                />
              ),
          )}
        </View>
      </Card>
    </View>
  );
}
