import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "../controls/Touchable";
import { useTheme } from "../theme/use-theme";
import { Text } from "./Text";

type ListRowProps = PropsWithChildren<{
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  /** Text, badges or an icon at the right, inside the pressable area. */
  trailing?: ReactNode;
  /** Buttons at the right, outside the pressable area: controls must not nest. */
  actions?: ReactNode;
  /** A row with children aligns to its top by default, because they can be many lines. */
  alignment?: "start" | "center";
  onPress?: () => void;
  onLongPress?: () => void;
}>;

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, leading, trailing, actions, onPress, onLongPress, children } = props;
  const { alignment = children ? "start" : "center" } = props;
  const { tw } = useTheme();
  const contentStyle = tw.style(
    "min-h-12 flex-1 flex-row gap-3 py-3 pl-4",
    `items-${alignment}`,
    actions ? "pr-1" : "pr-4",
  );
  const content = (
    <>
      {leading}
      <View style={tw`flex-1 gap-1`}>
        <View style={tw`flex-row items-center gap-2`}>
          <View style={tw`flex-1`}>
            {/* A right-to-left name would otherwise leave the column that the other rows form. */}
            <Text variant="strong" numberOfLines={2} style={tw`text-left`}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="meta" numberOfLines={2} style={tw`text-left`}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {trailing}
        </View>
        {children}
      </View>
    </>
  );

  return (
    <View style={tw.style("flex-row border-b border-divider", `items-${alignment}`)}>
      {onPress ? (
        <Touchable onPress={onPress} onLongPress={onLongPress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {actions ? <View style={tw`flex-row items-center gap-1 py-1 pr-2`}>{actions}</View> : null}
    </View>
  );
}
