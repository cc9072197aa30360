import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { useHasMultipleColumns } from "@/components/layout/Grid";
import { useTheme } from "@/components/theme/use-theme";
import { ContactsTab } from "../contacts/ContactsTab";
import { HistoryCard } from "../history/HistoryCard";
import { CustomerOpportunitiesTab } from "../opportunities/CustomerOpportunitiesTab";
import { CustomerVisitsTab } from "../visits/CustomerVisitsTab";
import type { Customer } from "./customer-queries";
import { CustomerInfoTab } from "./CustomerInfoTab";

const TABS = [
  { value: "info", label: "Info", Content: CustomerInfoTab },
  { value: "contacts", label: "Contacts", Content: ContactsTab },
  { value: "opportunities", label: "Opportunities", Content: CustomerOpportunitiesTab },
  { value: "visits", label: "Visits", Content: CustomerVisitsTab },
] as const;

/** The history stands beside the tabs on a wide screen, and ends the Info tab on a phone. */
export function CustomerTabs({ customer }: { customer: Customer }): ReactNode {
  const { tw } = useTheme();
  const isSplit = useHasMultipleColumns();
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = TABS.find(({ value }) => value === params.tab) ?? TABS[0];
  return (
    <View style={isSplit ? tw`flex-row items-start gap-4` : tw`gap-3`}>
      <View style={[tw`gap-3`, isSplit && { flex: 7 }]}>
        <SegmentedControl
          label="Customer"
          options={TABS}
          value={tab.value}
          onChange={(value) => router.setParams({ tab: value })}
        />
        <tab.Content customer={customer} />
      </View>
      {(isSplit || tab.value === "info") && (
        <View style={isSplit && { flex: 5 }}>
          <HistoryCard customerId={customer.id} />
        </View>
      )}
    </View>
  );
}
