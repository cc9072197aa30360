import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, type TextStyle, View, type ViewStyle } from "react-native";
import { FONT_FAMILIES } from "../theme/fonts";
import { useTheme } from "../theme/use-theme";

export type InputProps = TextInputProps & {
  label: string;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

type InputState = { hasError?: boolean; isFocused?: boolean };

/** The frame and the text style that every kind of input shares. */
export function useInputStyles({ hasError, isFocused }: InputState): {
  frame: ViewStyle;
  text: TextStyle;
} {
  const { tw, colors } = useTheme();
  return {
    frame: tw.style(
      "min-h-11 flex-row items-center rounded-md border border-input bg-card",
      isFocused && {
        borderColor: colors["accent-mark"],
        boxShadow: `0 0 0 1px ${colors["accent-mark"]}`,
      },
      hasError && {
        borderColor: colors.danger,
        boxShadow: isFocused ? `0 0 0 1px ${colors.danger}` : undefined,
      },
    ),
    // Mobile Safari zooms the page when a focused input's text is smaller than 16.
    text: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, color: colors.main },
  };
}

export function Input({
  label,
  hasError,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const { tw, colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const styles = useInputStyles({ hasError, isFocused });
  return (
    <View style={styles.frame}>
      {leading ? <View style={tw`pl-3`}>{leading}</View> : null}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        textAlignVertical={props.multiline ? "top" : "center"}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.text,
          tw.style("min-w-0 flex-1 self-stretch px-3 py-2", props.multiline && "max-h-72 min-h-28"),
          // The frame draws the focus ring.
          { outlineWidth: 0, outlineStyle: "solid" },
        ]}
        {...props}
      />
      {trailing}
    </View>
  );
}
