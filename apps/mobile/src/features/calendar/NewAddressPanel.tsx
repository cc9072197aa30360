import CalendarPlusIcon from "lucide-react-native/icons/calendar-plus";
import CopyIcon from "lucide-react-native/icons/copy";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Text } from "@/components/display/Text";
import { useTheme } from "@/components/theme/use-theme";
import { copyText } from "@/lib/platform/clipboard";
import { openCalendarSubscription } from "@/lib/platform/open-link";
import { useServices } from "@/lib/services";

// Android's calendar has no handler for webcal links.
const CAN_OPEN_SUBSCRIPTION = Platform.OS !== "android";

export function NewAddressPanel({ path }: { path: string }): ReactNode {
  const { tw } = useTheme();
  const url = useServices().serverUrl + path;
  return (
    <>
      <Text>
        This address is shown only now. Subscribe to it, or paste it where your calendar's website
        adds a calendar from a URL.
      </Text>
      <View style={tw`rounded-md bg-fill p-3`}>
        <Text variant="label" color="main" selectable>
          {url}
        </Text>
      </View>
      <View style={tw`flex-row gap-2`}>
        <Button
          variant={CAN_OPEN_SUBSCRIPTION ? "secondary" : "primary"}
          icon={CopyIcon}
          label="Copy address"
          onPress={() => copyText(url, "Address copied")}
          style={tw`flex-1`}
        />
        {CAN_OPEN_SUBSCRIPTION && (
          <Button
            icon={CalendarPlusIcon}
            label="Subscribe"
            onPress={() => openCalendarSubscription(url)}
            style={tw`flex-1`}
          />
        )}
      </View>
    </>
  );
}
