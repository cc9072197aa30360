import type { DeviceDto } from "@roundbook/backend/sessions/dto/device.dto";
import MonitorSmartphoneIcon from "lucide-react-native/icons/monitor-smartphone";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { Card } from "@/components/display/Card";
import { ShowMoreButton } from "@/components/layout/ShowMoreButton";
import { runAfterConfirmation } from "@/components/overlays/feedback";
import { EmptyState } from "@/components/states/EmptyState";
import { QueryFallback } from "@/components/states/QueryFallback";
import { formatDateTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { SettingRow } from "../settings/SettingRow";
import {
  useDevicesQuery,
  useSignOutDeviceMutation,
  useSignOutOtherDevicesMutation,
} from "./user-security-queries";

function confirmSignOut(subject: string, signOut: () => Promise<void>): Promise<void> {
  return runAfterConfirmation(
    {
      title: `Sign out ${subject}?`,
      message:
        "Access stops at once. Offline copies are wiped when a device next connects, and its unsent work is kept.",
      confirmLabel: "Sign out",
      isDestructive: true,
    },
    signOut,
  );
}

function DeviceRow({ userId, device }: { userId: string; device: DeviceDto }): ReactNode {
  const signOutDevice = useSignOutDeviceMutation(userId);
  const name = device.name ?? "Unknown device";
  const activity = device.isCurrent
    ? "This device"
    : `Last used: ${formatDateTime(device.lastUsedAt)}`;
  return (
    <SettingRow
      icon={MonitorSmartphoneIcon}
      title={name}
      subtitle={joinDetails([activity, device.address])}
      action={
        !device.isCurrent && {
          label: "Sign out",
          accessibilityLabel: `Sign out ${name}`,
          isBusy: signOutDevice.isPending,
          onPress: () => confirmSignOut(name, () => signOutDevice.mutateAsync(device.id)),
        }
      }
    />
  );
}

export function DevicesCard({ userId }: { userId: string }): ReactNode {
  const query = useDevicesQuery(userId);
  const signOutOthers = useSignOutOtherDevicesMutation(userId);
  const devices = query.data ?? [];
  const otherCount = devices.filter((device) => !device.isCurrent).length;
  const subject = otherCount < devices.length ? "all other devices" : "all devices";
  const action = otherCount > 1 && (
    <Button
      variant="link"
      label={`Sign out ${subject}`}
      needsConnection
      isBusy={signOutOthers.isPending}
      onPress={() => confirmSignOut(subject, () => signOutOthers.mutateAsync())}
    />
  );
  return (
    <Card title="Devices" action={action} hasRows>
      {!query.data && <QueryFallback query={query} />}
      {query.data?.length === 0 && <EmptyState message="Not signed in on any device" />}
      {devices.map((device) => (
        <DeviceRow key={device.id} userId={userId} device={device} />
      ))}
      <ShowMoreButton query={query} />
    </Card>
  );
}
