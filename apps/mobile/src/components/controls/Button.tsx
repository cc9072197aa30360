import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from "react-native";
import { useIsOnline } from "@/lib/offline/connectivity";
import { GradientFill } from "../display/GradientFill";
import { Icon } from "../display/Icon";
import { Text } from "../display/Text";
import { useTheme } from "../theme/use-theme";
import { Touchable } from "./Touchable";

export const NEEDS_CONNECTION_HINT = "Needs a connection";

const VARIANTS = {
  primary: { classes: "px-4", color: "inverse" },
  secondary: { classes: "border border-control bg-card px-3.5", color: "main" },
  danger: { classes: "border border-control bg-card px-3.5", color: "danger" },
  link: { classes: "", color: "accent" },
} as const;

export type ButtonProps = {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** Replaces `label` for screen readers, where the label alone is ambiguous: "Claim Acme Tiles". */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Disables the button while offline, and says why. */
  needsConnection?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button(props: ButtonProps): ReactNode {
  const {
    label,
    onPress,
    variant = "primary",
    icon,
    accessibilityLabel,
    isDisabled,
    isBusy,
    needsConnection,
    style,
  } = props;
  const { tw, colors } = useTheme();
  const lacksConnection = !useIsOnline() && needsConnection;
  const { classes, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      accessibilityHint={lacksConnection ? NEEDS_CONNECTION_HINT : undefined}
      disabled={isDisabled || isBusy || lacksConnection}
      onPress={() => onPress()}
      style={[
        tw.style(
          "min-h-11 min-w-11 flex-row items-center justify-center gap-2 rounded-lg",
          classes,
        ),
        style,
      ]}
    >
      {variant === "primary" && <GradientFill />}
      {isBusy ? (
        <ActivityIndicator aria-hidden size="small" color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} size={16} color={color} />
      )}
      <View style={tw`shrink items-center`}>
        <Text variant="strong" color={color} style={tw`text-center`}>
          {label}
        </Text>
        {/* The parentheses keep the hint out of the label, which the accessible name must contain. */}
        {lacksConnection && (
          <Text variant="meta" color={color} style={tw`text-center`}>
            ({NEEDS_CONNECTION_HINT})
          </Text>
        )}
      </View>
    </Touchable>
  );
}
