import ArchiveRestoreIcon from "lucide-react-native/icons/archive-restore";
import { type ReactNode, useState } from "react";
import { toOptions } from "@/components/controls/options";
import { SearchBox } from "@/components/controls/SearchBox";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { Grid } from "@/components/layout/Grid";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { formatMoney } from "@/lib/format/numbers";
import { joinDetails } from "@/lib/format/text";
import { useDebouncedValue } from "@/lib/use-debounced-value";
import {
  type DeletedRecordKind,
  useDeletedCustomersQuery,
  useDeletedOpportunitiesQuery,
} from "./deleted-record-queries";
import { DeletedRecordRow } from "./DeletedRecordRow";

const KIND_OPTIONS = toOptions<DeletedRecordKind>({
  customers: "Customers",
  opportunities: "Opportunities",
});

function DeletedCustomerList({ q }: { q: string }): ReactNode {
  const query = useDeletedCustomersQuery(q);
  return (
    <PagedList
      query={query}
      items={query.data}
      renderRow={(customer) => (
        <DeletedRecordRow
          kind="customers"
          record={customer}
          title={customer.name}
          subtitle={customer.address}
        />
      )}
      emptyState={
        <EmptyState icon={ArchiveRestoreIcon} message={q ? "No matches" : "No deleted customers"} />
      }
    />
  );
}

function DeletedOpportunityList({ q }: { q: string }): ReactNode {
  const query = useDeletedOpportunitiesQuery(q);
  return (
    <PagedList
      query={query}
      items={query.data}
      renderRow={(opportunity) => (
        <DeletedRecordRow
          kind="opportunities"
          record={opportunity}
          title={opportunity.title}
          subtitle={joinDetails([
            formatMoney(opportunity.amount, opportunity.currency),
            opportunity.customerName,
          ])}
        />
      )}
      emptyState={
        <EmptyState
          icon={ArchiveRestoreIcon}
          message={q ? "No matches" : "No deleted opportunities"}
        />
      }
    />
  );
}

export function DeletedRecordsScreen(): ReactNode {
  const [kind, setKind] = useState<DeletedRecordKind>("customers");
  const [searchText, setSearchText] = useState("");
  const q = useDebouncedValue(searchText.trim());
  return (
    <Screen title="Deleted records" backTo="/settings" layout="fixed">
      <Grid wideColumns={2}>
        <SegmentedControl
          label="Kind of record"
          options={KIND_OPTIONS}
          value={kind}
          onChange={setKind}
        />
        <SearchBox label="Search deleted records" value={searchText} onChange={setSearchText} />
      </Grid>
      {kind === "customers" ? <DeletedCustomerList q={q} /> : <DeletedOpportunityList q={q} />}
    </Screen>
  );
}
