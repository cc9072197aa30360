import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { FeedbackHost } from "@/components/overlays/FeedbackHost";
import { FONT_FILES } from "@/components/theme/fonts";
import { ThemeProvider } from "@/components/theme/ThemeProvider";
import { restoreSession, sessionStore } from "@/lib/session/session-store";
import { findSetupStep } from "@/lib/session/setup-steps";
import { useStore } from "@/lib/use-store";

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const { isRestored, account } = useStore(sessionStore);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (!isRestored) void restoreSession();
  }, [isRestored]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  const isInSetup = account !== undefined && findSetupStep(account.session) !== undefined;
  return (
    <ThemeProvider>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false, animation: "fade", title: "Roundbook" }}>
        <Stack.Protected guard={account !== undefined && !isInSetup}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={isInSetup}>
          <Stack.Screen name="finish-sign-in" />
        </Stack.Protected>
        <Stack.Protected guard={account === undefined}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
      <FeedbackHost />
    </ThemeProvider>
  );
}
