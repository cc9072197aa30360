import type { CustomerSelectionDto } from "@roundbook/backend/bulk-changes/dto/bulk-change.dto";
import type { CustomerFiltersDto } from "@roundbook/backend/customers/dto/customer-filters.dto";
import { useCallback, useState } from "react";
import { UNSENT_VERSION } from "@/lib/offline/outbox-item";
import type { Customer } from "../customers/customer-queries";
import { useSelectionCountQuery } from "./bulk-change-queries";

type SelectionState = {
  /** The selected customers, or the excluded ones while `filtersKey` is set. */
  toggledIds: string[];
  /** The filters whose matches are all selected. */
  filtersKey?: string;
};

export type CustomerSelection = {
  isActive: boolean;
  includesAllMatches: boolean;
  count: number;
  /** The filter's matches that the user may edit. Undefined until the server has counted them. */
  matchCount: number | undefined;
  request: CustomerSelectionDto;
  isSelected: (customer: Customer) => boolean;
  start: (firstCustomer?: Customer) => void;
  stop: () => void;
  toggleCustomer: (customer: Customer) => void;
  setIncludesAllMatches: (includesAllMatches: boolean) => void;
};

export function isSelectable({ canEdit, updatedAt }: Customer): boolean {
  return canEdit && updatedAt !== UNSENT_VERSION;
}

/** Customers chosen one by one stay selected across searches. "Select all" ends with its filter. */
export function useCustomerSelection(filters: CustomerFiltersDto): CustomerSelection {
  const [state, setState] = useState<SelectionState>();
  const matchCount = useSelectionCountQuery(filters, state !== undefined).data?.count;
  const filtersKey = JSON.stringify(filters);
  const includesAllMatches = state?.filtersKey === filtersKey;
  if (state?.filtersKey && !includesAllMatches) setState({ toggledIds: [] });
  const toggledIds = state?.toggledIds ?? [];
  const startSelection = useCallback(
    (customer?: Customer) =>
      setState({ toggledIds: customer && isSelectable(customer) ? [customer.id] : [] }),
    [],
  );

  return {
    isActive: state !== undefined,
    includesAllMatches,
    matchCount,
    count: includesAllMatches
      ? Math.max(0, (matchCount ?? 0) - toggledIds.length)
      : toggledIds.length,
    request: includesAllMatches
      ? { filters, expectedCount: matchCount, excludedIds: toggledIds }
      : { customerIds: toggledIds },
    isSelected: (customer) =>
      isSelectable(customer) && toggledIds.includes(customer.id) !== includesAllMatches,
    start: startSelection,
    stop: () => setState(undefined),
    toggleCustomer: ({ id }) =>
      setState({
        ...state,
        toggledIds: toggledIds.includes(id)
          ? toggledIds.filter((otherId) => otherId !== id)
          : [...toggledIds, id],
      }),
    setIncludesAllMatches: (includesAll) =>
      setState({ toggledIds: [], filtersKey: includesAll ? filtersKey : undefined }),
  };
}
