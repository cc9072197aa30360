import type { PropsWithChildren, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { SHADOWS } from "../theme/palette";
import { useTheme } from "../theme/use-theme";
import { Text } from "./Text";

type CardProps = PropsWithChildren<{
  title?: string;
  /** Shown at the right of the title: usually a link Button. */
  action?: ReactNode;
  /** For ListRow children, which bring their own padding and dividers. */
  hasRows?: boolean;
  style?: StyleProp<ViewStyle>;
}>;

export function Card({ title, action, hasRows = false, style, children }: CardProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={[tw`overflow-hidden rounded-xl border border-line bg-card`, SHADOWS.card, style]}>
      {title !== undefined && (
        <View
          style={tw.style(
            "min-h-11 flex-row items-center gap-3 px-4",
            hasRows && "border-b border-divider",
          )}
        >
          <Text variant="strong" color="body" role="heading" aria-level={2} style={tw`flex-1 py-2`}>
            {title}
          </Text>
          {action}
        </View>
      )}
      {/* The negative margin hides the last row's divider. */}
      <View
        style={hasRows ? tw`-mb-px` : tw.style("gap-3 px-4 pb-4", title === undefined && "pt-4")}
      >
        {children}
      </View>
    </View>
  );
}
