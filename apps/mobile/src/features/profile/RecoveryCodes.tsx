import CopyIcon from "lucide-react-native/icons/copy";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/display/Notice";
import { Text } from "@/components/display/Text";
import { useTheme } from "@/components/theme/use-theme";
import { copyText } from "@/lib/platform/clipboard";

type RecoveryCodesProps = { codes: readonly string[]; onDone: () => unknown };

export function RecoveryCodes({ codes, onDone }: RecoveryCodesProps): ReactNode {
  const { tw } = useTheme();
  const text = codes.join("\n");
  return (
    <>
      <Notice
        tone="warning"
        message="These codes are shown only now"
        detail="Each signs you in once if you lose your phone. Keep them somewhere else."
      />
      <View style={tw`rounded-lg bg-fill p-3`}>
        <Text variant="label" color="main" selectable style={tw`text-center text-base leading-7`}>
          {text}
        </Text>
      </View>
      <Button
        variant="secondary"
        icon={CopyIcon}
        label="Copy codes"
        onPress={() => copyText(text, "Codes copied")}
      />
      <Button label="I have saved them" onPress={onDone} />
    </>
  );
}
