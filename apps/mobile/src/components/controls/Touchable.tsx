import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

export type TouchableProps = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a button role, and visible pressed and disabled states. */
export function Touchable({ style, disabled, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }, disabled && { opacity: 0.5 }]}
      {...props}
    />
  );
}
