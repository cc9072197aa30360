import { type ReactElement, useState } from "react";
import { Platform, RefreshControl, type RefreshControlProps } from "react-native";
import { checkServer, useIsOnline } from "@/lib/offline/connectivity";
import { useAccount } from "@/lib/session/account-context";
import { useTheme } from "../theme/use-theme";

/** Pull to refresh: refetches every query of the focused screen. A browser has no such gesture. */
export function useRefreshControl(): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const { queryClient } = useAccount();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (Platform.OS === "web") return undefined;

  const refreshScreen = async (): Promise<void> => {
    setIsRefreshing(true);
    await (isOnline ? queryClient.invalidateQueries() : checkServer());
    setIsRefreshing(false);
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refreshScreen()}
      tintColor={colors.muted}
      colors={[colors["accent-mark"]]}
    />
  );
}
