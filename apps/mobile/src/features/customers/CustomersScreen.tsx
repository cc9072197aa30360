import { router } from "expo-router";
import BuildingIcon from "lucide-react-native/icons/building-complex";
import SearchXIcon from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useHasMultipleColumns } from "@/components/layout/Grid";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { formatNumber } from "@/lib/format/numbers";
import { useHasRole } from "@/lib/session/account-context";
import { BulkActions } from "../bulk-changes/BulkActions";
import { SelectableCustomerRow } from "../bulk-changes/SelectableCustomerRow";
import { SelectAllCheckbox } from "../bulk-changes/SelectAllCheckbox";
import { SelectionHeaderActions } from "../bulk-changes/SelectionHeaderActions";
import { useCustomerSelection } from "../bulk-changes/use-customer-selection";
import { type Customer, useCustomersQuery } from "./customer-queries";
import { CustomerFilterChips } from "./CustomerFilterChips";
import { CustomerListActions } from "./CustomerListActions";
import { CustomerListRow } from "./CustomerListRow";
import { CustomerSearchBox } from "./CustomerSearchBox";
import { CustomerTableHead } from "./CustomerTable";
import { useListParams } from "./use-list-params";

const IMPORT_ACTION = {
  label: "Import from a spreadsheet",
  onPress: () => router.push("/settings/imports"),
};

function openCustomerForm(): void {
  router.push("/customers/new");
}

export function CustomersScreen(): ReactNode {
  const isManager = useHasRole("manager");
  const isTable = useHasMultipleColumns();
  const { filters, sort, clearFilters } = useListParams();
  const { query, customers } = useCustomersQuery({ ...filters, sort });
  const selection = useCustomerSelection(filters);

  const renderRow = (customer: Customer, index: number): ReactNode => (
    <>
      {isTable && index === 0 && <CustomerTableHead />}
      {selection.isActive ? (
        <SelectableCustomerRow customer={customer} selection={selection} isTable={isTable} />
      ) : (
        <CustomerListRow customer={customer} isTable={isTable} onLongPress={selection.start} />
      )}
    </>
  );
  const emptyState = Object.values(filters).some(Boolean) ? (
    <EmptyState
      icon={SearchXIcon}
      message="No matches"
      action={{ label: "Clear search and filters", onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon={BuildingIcon}
      message="No customers yet. Add your first customer."
      action={{ label: "Add customer", onPress: openCustomerForm }}
      secondaryAction={isManager && IMPORT_ACTION}
    />
  );
  // The previous filter's empty result says nothing about the list that is loading.
  const isEmptyPlaceholder = query.isPlaceholderData && customers?.length === 0;

  return (
    <Screen
      title={selection.isActive ? `${formatNumber(selection.count)} selected` : "Customers"}
      layout="fixed"
      actions={
        selection.isActive ? (
          <SelectionHeaderActions selection={selection} />
        ) : (
          <CustomerListActions onSelect={() => selection.start()} />
        )
      }
      createAction={
        selection.isActive ? undefined : { label: "New customer", onPress: openCustomerForm }
      }
      footer={selection.isActive && <BulkActions selection={selection} />}
    >
      <CustomerSearchBox />
      <CustomerFilterChips />
      {selection.isActive && <SelectAllCheckbox selection={selection} />}
      <PagedList
        scrollKey={JSON.stringify([filters, sort])}
        query={query}
        items={isEmptyPlaceholder ? undefined : customers}
        renderRow={renderRow}
        emptyState={emptyState}
      />
    </Screen>
  );
}
