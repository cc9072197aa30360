import type { ReactNode } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/display/Avatar";
import { ListRow } from "@/components/display/ListRow";
import { useTheme } from "@/components/theme/use-theme";
import { joinDetails } from "@/lib/format/text";
import { useCompanyToday } from "@/lib/session/account-context";
import { ClaimButton } from "../ownership/ClaimButton";
import { WatchButton } from "../watch/WatchButton";
import { isVisitOverdue } from "./customer-filters";
import type { Customer } from "./customer-queries";
import { LastVisit } from "./LastVisit";
import { useOwnerLabel } from "./use-owner-label";

export type CustomerRowProps = {
  customer: Customer;
  onPress: () => void;
  onLongPress?: () => void;
};

export function CustomerRowActions({ customer }: { customer: Customer }): ReactNode {
  return (
    <>
      {/* The key keeps a recycled row from showing another customer's pending claim. */}
      {customer.ownerId === null && <ClaimButton key={customer.id} customer={customer} />}
      <WatchButton customer={customer} size={18} />
    </>
  );
}

export function CustomerRow({ customer, onPress, onLongPress }: CustomerRowProps): ReactNode {
  const { tw } = useTheme();
  const today = useCompanyToday();
  const ownerLabel = useOwnerLabel(customer);
  // Beside a Claim button there is no room for the date, which then moves under the name.
  const hasClaimButton = customer.ownerId === null;
  const hasVisitStatus =
    Boolean(customer.lastVisitAt ?? customer.syncStatus) || isVisitOverdue(customer, today);
  const lastVisit = <LastVisit customer={customer} />;
  return (
    <ListRow
      title={customer.name}
      subtitle={joinDetails([customer.groupName, ownerLabel])}
      leading={<Avatar name={customer.name} />}
      trailing={!hasClaimButton && <View style={tw`items-end gap-0.5`}>{lastVisit}</View>}
      actions={<CustomerRowActions customer={customer} />}
      alignment="center"
      onPress={onPress}
      onLongPress={onLongPress}
    >
      {hasClaimButton && hasVisitStatus && (
        <View style={tw`flex-row flex-wrap items-center gap-1.5`}>{lastVisit}</View>
      )}
    </ListRow>
  );
}
