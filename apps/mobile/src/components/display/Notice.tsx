import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "../theme/use-theme";
import { Text } from "./Text";
import { type Tone, TONES } from "./tones";

type NoticeProps = PropsWithChildren<{ message: string; detail?: string; tone?: Tone }>;

/** A tinted message box. Children, usually one button, sit at its right. */
export function Notice({ message, detail, tone = "info", children }: NoticeProps): ReactNode {
  const { tw } = useTheme();
  const { text, fill } = TONES[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      aria-live="polite"
      style={tw`flex-row items-center gap-3 rounded-lg bg-${fill} px-3 py-2.5`}
    >
      <View style={tw`flex-1`}>
        <Text variant="label" color={text}>
          {message}
        </Text>
        {detail ? (
          <Text variant="meta" color={text}>
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
