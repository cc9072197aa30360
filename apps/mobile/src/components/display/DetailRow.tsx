import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "../controls/Touchable";
import { useTheme } from "../theme/use-theme";
import { Text } from "./Text";

type DetailRowProps = { label: string; value: string | null | undefined; onPress?: () => void };

/** A label and its value, for a Card with `hasRows`. With `onPress` the value is a link. */
export function DetailRow({ label, value, onPress }: DetailRowProps): ReactNode {
  const { tw } = useTheme();
  const isLink = Boolean(onPress && value);
  const style = tw`min-h-11 flex-row gap-4 border-b border-divider px-4 py-3`;
  const content = (
    <>
      <Text color="muted" style={tw`max-w-1/2`}>
        {label}
      </Text>
      <Text
        variant="label"
        color={isLink ? "accent" : "main"}
        selectable={!isLink}
        style={tw`flex-1 text-right`}
      >
        {value || "—"}
      </Text>
    </>
  );
  return isLink ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}
