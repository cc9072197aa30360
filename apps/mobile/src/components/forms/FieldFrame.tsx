import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { Notice } from "../display/Notice";
import { Text } from "../display/Text";
import { useTheme } from "../theme/use-theme";

type FieldFrameProps = PropsWithChildren<{
  label?: string;
  isRequired?: boolean;
  hint?: string;
  error?: string;
  theirValue?: string;
}>;

/** The label above a control, and its hint or error below. */
export function FieldFrame({
  label,
  isRequired,
  hint,
  error,
  theirValue,
  children,
}: FieldFrameProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-1`}>
      {label ? <Text variant="label">{isRequired ? `${label} *` : label}</Text> : null}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="meta">{hint}</Text> : null}
      {theirValue !== undefined && (
        <Notice tone="warning" message="Their version" detail={theirValue || "(empty)"} />
      )}
    </View>
  );
}
