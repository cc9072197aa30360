import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { View } from "react-native";
import { formatCount } from "@/lib/format/numbers";
import { joinDetails } from "@/lib/format/text";
import { useIsOnline } from "@/lib/offline/connectivity";
import { useUnsentItems } from "@/lib/offline/use-outbox";
import { Icon } from "../display/Icon";
import { Text } from "../display/Text";
import { useTheme } from "../theme/use-theme";

export function OfflineBanner(): ReactNode {
  const { tw } = useTheme();
  const unsentCount = useUnsentItems().length;
  if (useIsOnline()) return null;
  return (
    <View
      role="status"
      style={tw`min-h-11 flex-row items-center gap-2 rounded-lg border border-warning-line bg-warning-fill px-3`}
    >
      <Icon icon={CloudOffIcon} size={18} color="warning" />
      <Text variant="label" color="warning" style={tw`flex-1`}>
        {joinDetails([
          "Offline",
          unsentCount > 0 && `${formatCount(unsentCount, "change")} waiting to send`,
        ])}
      </Text>
    </View>
  );
}
