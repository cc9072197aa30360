import { router, usePathname } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import CloudUploadIcon from "lucide-react-native/icons/cloud-upload";
import type { ReactNode } from "react";
import { View } from "react-native";
import { formatDateTime } from "@/lib/format/dates";
import { formatCount } from "@/lib/format/numbers";
import { joinDetails } from "@/lib/format/text";
import { useBookStatus } from "@/lib/offline/book/use-book-status";
import { useIsOnline } from "@/lib/offline/connectivity";
import { useUnsentItems } from "@/lib/offline/use-outbox";
import { Touchable } from "../controls/Touchable";
import { Icon } from "../display/Icon";
import { Text } from "../display/Text";
import { useTheme } from "../theme/use-theme";

const OUTBOX_PATH = "/outbox";

const TONE_CLASSES = {
  warning: "border-warning-line bg-warning-fill",
  danger: "border-danger bg-danger-fill",
};

type BannerProps = {
  tone: keyof typeof TONE_CLASSES;
  icon: LucideIcon;
  message: string;
  detail?: string;
  onPress?: () => void;
};

function Banner({ tone, icon, message, detail, onPress }: BannerProps): ReactNode {
  const { tw } = useTheme();
  const content = (
    <View
      style={tw`min-h-11 flex-row items-center gap-2 rounded-lg border px-3 py-1 ${TONE_CLASSES[tone]}`}
    >
      <Icon icon={icon} size={18} color={tone} />
      <View style={tw`flex-1`}>
        <Text variant="label" color={tone}>
          {message}
        </Text>
        {detail ? (
          <Text variant="meta" color={tone}>
            {detail}
          </Text>
        ) : null}
      </View>
      {onPress && <Icon icon={ChevronRightIcon} size={18} color={tone} />}
    </View>
  );
  return (
    <View role="status" aria-live="polite">
      {onPress ? (
        <Touchable role="link" accessibilityHint="Opens the Outbox" onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        content
      )}
    </View>
  );
}

/** Shows while offline, and online while a write is refused or failing. It opens the Outbox. */
export function OfflineBanner(): ReactNode {
  const items = useUnsentItems();
  const isOnline = useIsOnline();
  const { lastSyncedAt, isPartial } = useBookStatus();
  const isInOutbox = usePathname() === OUTBOX_PATH;
  if (isOnline && (isInOutbox || !items.some(({ error }) => error))) return null;

  const refusedCount = items.filter(({ status }) => status === "refused").length;
  const waitingCount = items.length - refusedCount;
  const waitingText = `${formatCount(waitingCount, "change")} waiting to send`;
  const openOutbox = isInOutbox ? undefined : () => router.push(OUTBOX_PATH);
  return (
    <>
      {!isOnline && (
        <Banner
          tone="warning"
          icon={CloudOffIcon}
          message={joinDetails(["Offline", waitingCount > 0 && waitingText])}
          detail={joinDetails([
            lastSyncedAt === undefined
              ? "Not synced yet"
              : `Last sync: ${formatDateTime(new Date(lastSyncedAt).toISOString())}`,
            isPartial && "Partial copy",
          ])}
          onPress={openOutbox}
        />
      )}
      {isOnline && refusedCount === 0 && (
        <Banner tone="warning" icon={CloudUploadIcon} message={waitingText} onPress={openOutbox} />
      )}
      {refusedCount > 0 && !isInOutbox && (
        <Banner
          tone="danger"
          icon={CircleAlertIcon}
          message={`${formatCount(refusedCount, "change")} could not be sent`}
          onPress={openOutbox}
        />
      )}
    </>
  );
}
