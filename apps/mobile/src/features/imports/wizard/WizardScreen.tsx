import type { TransferKind } from "@roundbook/domain/transfer";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { Button, type ButtonProps } from "@/components/controls/Button";
import { GradientFill } from "@/components/display/GradientFill";
import { Notice } from "@/components/display/Notice";
import { Text } from "@/components/display/Text";
import { Screen } from "@/components/layout/Screen";
import { useTheme } from "@/components/theme/use-theme";

const STEP_NAMES = ["File", "Columns", "Values", "Preview"] as const;

type StepName = (typeof STEP_NAMES)[number];

type WizardScreenProps = PropsWithChildren<{
  draft: { kind: TransferKind; fileName?: string };
  step: StepName;
  /** `problem` says why the next step cannot be taken. */
  navigation?: { onBack: () => void; next: ButtonProps; problem?: string };
}>;

function StepIndicator({ step }: { step: StepName }): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row gap-2`}>
      {STEP_NAMES.map((name, index) => (
        <View key={name} style={tw`flex-1 gap-1.5`}>
          <View style={tw`h-1.5 rounded-full bg-track`}>
            {index <= STEP_NAMES.indexOf(step) && <GradientFill gradient="bright" radius={3} />}
          </View>
          <Text
            variant={name === step ? "caption" : "meta"}
            color={name === step ? "accent" : "muted"}
          >
            {index + 1}. {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function WizardScreen({ draft, step, navigation, children }: WizardScreenProps): ReactNode {
  const { tw, isWide } = useTheme();
  const footer = navigation && (
    <View style={tw`flex-1 gap-2`}>
      {navigation.problem !== undefined && <Notice tone="warning" message={navigation.problem} />}
      <View style={tw`flex-row justify-end gap-2`}>
        <Button variant="secondary" label="Previous" onPress={navigation.onBack} />
        <Button needsConnection style={isWide ? tw`min-w-40` : tw`flex-1`} {...navigation.next} />
      </View>
    </View>
  );
  return (
    <Screen
      title={`Import ${draft.kind}`}
      overline={draft.fileName}
      backTo="/settings/imports"
      layout="form"
      footer={footer}
    >
      <StepIndicator step={step} />
      {children}
    </Screen>
  );
}
