import SearchXIcon from "lucide-react-native/icons/search-x";
import { type ReactNode, useState } from "react";
import { SearchBox } from "@/components/controls/SearchBox";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { useDebouncedValue } from "@/lib/use-debounced-value";
import { useOpportunitySearchQuery } from "./opportunity-queries";
import { OpportunityRow } from "./OpportunityRow";

export function OpportunitySearchScreen(): ReactNode {
  const [searchText, setSearchText] = useState("");
  const q = useDebouncedValue(searchText.trim());
  const query = useOpportunitySearchQuery(q);
  return (
    <Screen title="Find an opportunity" backTo="/pipeline" layout="fixed" width="narrow">
      <SearchBox
        label="Search by customer"
        placeholder="Customer, contact or phone"
        value={searchText}
        onChange={setSearchText}
      />
      <PagedList
        // A new search starts at the top.
        key={q}
        query={query}
        items={query.data}
        renderRow={(opportunity) => <OpportunityRow opportunity={opportunity} showsCustomer />}
        emptyState={
          <EmptyState icon={SearchXIcon} message={q ? "No matches" : "No opportunities yet"} />
        }
      />
    </Screen>
  );
}
