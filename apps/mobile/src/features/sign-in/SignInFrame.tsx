import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Card } from "@/components/display/Card";
import { Logo } from "@/components/display/Logo";
import { Text } from "@/components/display/Text";
import { useTheme } from "@/components/theme/use-theme";

type SignInFrameProps = PropsWithChildren<{ title: string; subtitle: string }>;

/** The centred card of the screens that come before Home. */
export function SignInFrame({ title, subtitle, children }: SignInFrameProps): ReactNode {
  const { tw } = useTheme();
  return (
    <KeyboardAvoidingView behavior="padding" style={tw`flex-1 bg-page`}>
      <SafeAreaView role="main" style={tw`flex-1`}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={tw`grow items-center justify-center gap-5 p-5`}
        >
          <View style={tw`max-w-96 items-center gap-1`}>
            <Logo size={60} />
            <Text variant="title" role="heading" style={tw`text-center`}>
              {title}
            </Text>
            <Text color="muted" style={tw`text-center`}>
              {subtitle}
            </Text>
          </View>
          <Card style={tw`w-full max-w-96 p-1`}>{children}</Card>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
