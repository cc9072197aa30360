import type { CustomerFiltersDto } from "@roundbook/backend/customers/dto/customer-filters.dto";
import type { CustomerSort } from "@roundbook/domain/customers";
import { useLocalSearchParams, useNavigation } from "expo-router";
import { useCallback } from "react";

export type ListParams = CustomerFiltersDto & { sort?: CustomerSort };

type UrlParams = Partial<Record<keyof ListParams, string>>;

type ListParamsState = {
  filters: CustomerFiltersDto;
  sort: CustomerSort;
  setParams: (changes: ListParams) => void;
  clearFilters: () => void;
};

/** The list's search, filters and sort. They live in the URL, so a link or a reload keeps them. */
export function useListParams(): ListParamsState {
  const params = useLocalSearchParams<UrlParams>();
  // router.setParams would change whichever screen has focus when a delayed search applies.
  const navigation = useNavigation<{ setParams: (params: UrlParams) => void }>();
  const filters = {
    q: params.q || undefined,
    groupId: params.groupId || undefined,
    ownerId: params.ownerId || undefined,
    tag: params.tag || undefined,
    unowned: params.unowned === "true" || undefined,
    watched: params.watched === "true" || undefined,
    visitOverdue: params.visitOverdue === "true" || undefined,
  };

  const setParams = useCallback(
    (changes: ListParams) => {
      const entries = Object.entries(changes).map(([name, value]) => [
        name,
        value ? String(value) : undefined,
      ]);
      navigation.setParams(Object.fromEntries(entries));
    },
    [navigation],
  );

  return {
    filters,
    sort: params.sort === "lastVisit" ? "lastVisit" : "name",
    setParams,
    clearFilters: () =>
      setParams(Object.fromEntries(Object.keys(filters).map((name) => [name, undefined]))),
  };
}
