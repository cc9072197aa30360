import type { ReactNode } from "react";
import { View } from "react-native";
import { Notice } from "@/components/display/Notice";
import { useHasMultipleColumns } from "@/components/layout/Grid";
import { useTheme } from "@/components/theme/use-theme";
import { ClaimButton } from "../ownership/ClaimButton";
import { PoolReturnNotice } from "../pool-rules/PoolReturnNotice";
import type { Customer } from "./customer-queries";
import { CustomerHeading } from "./CustomerHeading";
import { CustomerQuickActions } from "./CustomerQuickActions";
import { CustomerTabs } from "./CustomerTabs";

type CustomerDetailProps = { customer: Customer; onLogVisit: () => void };

export function CustomerDetail({ customer, onLogVisit }: CustomerDetailProps): ReactNode {
  const { tw } = useTheme();
  const isSplit = useHasMultipleColumns();
  return (
    <>
      <View style={isSplit ? tw`flex-row items-start justify-between gap-6` : tw`gap-3`}>
        <CustomerHeading customer={customer} />
        <CustomerQuickActions customer={customer} onLogVisit={onLogVisit} />
      </View>
      {customer.ownerId === null && (
        <Notice message="This customer is in the pool" detail="Claim it to become its owner.">
          <ClaimButton customer={customer} />
        </Notice>
      )}
      <PoolReturnNotice customerId={customer.id} />
      <CustomerTabs customer={customer} />
    </>
  );
}
