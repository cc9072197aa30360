import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { useTheme } from "@/components/theme/use-theme";
import { useBookSync } from "@/lib/offline/book/use-book-sync";
import { registerServiceWorker } from "@/lib/platform/service-worker";
import { useLiveUpdates } from "@/lib/realtime/use-live-updates";
import { AccountContext } from "@/lib/session/account-context";
import { sessionStore } from "@/lib/session/session-store";
import { useStore } from "@/lib/use-store";
import { usePushChannel } from "../push/use-push-channel";
import { ScreenStack } from "./ScreenStack";
import { Sidebar } from "./Sidebar";

function AppShell(): ReactNode {
  const { tw, isWide } = useTheme();
  useLiveUpdates();
  usePushChannel();
  useBookSync();
  useEffect(registerServiceWorker, []);
  return (
    <View style={tw`flex-1 flex-row bg-page`}>
      {isWide && <Sidebar />}
      <View role="main" style={tw`flex-1`}>
        <ScreenStack />
      </View>
    </View>
  );
}

export function SignedInLayout(): ReactNode {
  const { account } = useStore(sessionStore);
  if (!account) return null;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        <AppShell />
      </QueryClientProvider>
    </AccountContext>
  );
}
