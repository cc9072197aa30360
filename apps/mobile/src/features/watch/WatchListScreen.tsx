import { router } from "expo-router";
import StarIcon from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { useWatchListQuery } from "./watch-queries";
import { WatchedCustomerRow } from "./WatchedCustomerRow";

export function WatchListScreen(): ReactNode {
  const { query, customers } = useWatchListQuery();
  return (
    <Screen title="Watch list" backTo="/customers" isInSidebar layout="fixed">
      <PagedList
        query={query}
        items={customers}
        renderRow={(customer) => <WatchedCustomerRow customer={customer} />}
        emptyState={
          <EmptyState
            icon={StarIcon}
            message="You are not watching any customers"
            detail="Star a customer to follow its activity and its next event here."
            action={{ label: "Browse customers", onPress: () => router.dismissTo("/customers") }}
          />
        }
      />
    </Screen>
  );
}
