import type { CalendarAddressDto } from "@roundbook/backend/calendar/dto/calendar-address.dto";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Badge } from "@/components/display/Badge";
import { Card } from "@/components/display/Card";
import { Text } from "@/components/display/Text";
import { requestConfirmation, showErrorToast } from "@/components/overlays/feedback";
import { useTheme } from "@/components/theme/use-theme";
import { formatFullDate } from "@/lib/format/dates";
import { useCreateAddressMutation, useRevokeAddressMutation } from "./calendar-queries";
import { NewAddressPanel } from "./NewAddressPanel";

function confirmRevocation(title: string, confirmLabel: string): Promise<boolean> {
  const message = "Calendars that use the current address will stop updating.";
  return requestConfirmation({ title, message, confirmLabel, isDestructive: true });
}

export function CalendarAddressCard({ address }: { address: CalendarAddressDto }): ReactNode {
  const { tw } = useTheme();
  const creation = useCreateAddressMutation();
  const revocation = useRevokeAddressMutation();
  const { createdAt } = creation.data ?? address;

  const createAddress = (): Promise<unknown> => creation.mutateAsync().catch(showErrorToast);
  const replaceAddress = async (): Promise<void> => {
    if (await confirmRevocation("Replace the address?", "Replace")) await createAddress();
  };
  const revokeAddress = async (): Promise<void> => {
    if (!(await confirmRevocation("Turn the address off?", "Turn off"))) return;
    await revocation.mutateAsync().then(creation.reset, showErrorToast);
  };

  if (!createdAt) {
    return (
      <Card title="Private address" action={<Badge label="Off" />}>
        <Text>
          Subscribe to a private address in your calendar app, and your Roundbook schedule appears
          beside your other plans.
        </Text>
        <Button
          label="Create address"
          needsConnection
          isBusy={creation.isPending}
          onPress={createAddress}
        />
      </Card>
    );
  }
  return (
    <Card title="Private address" action={<Badge label="On" tone="success" />}>
      {creation.data ? (
        <NewAddressPanel path={creation.data.path} />
      ) : (
        <Text>{`Created on ${formatFullDate(createdAt)}. An address is shown only once: to add another calendar, replace it.`}</Text>
      )}
      <View style={tw`flex-row gap-2 border-t border-divider pt-3`}>
        <Button
          variant="secondary"
          label="Replace address"
          needsConnection
          isBusy={creation.isPending}
          onPress={replaceAddress}
          style={tw`flex-1`}
        />
        <Button
          variant="danger"
          label="Turn off"
          needsConnection
          isBusy={revocation.isPending}
          onPress={revokeAddress}
          style={tw`flex-1`}
        />
      </View>
    </Card>
  );
}
