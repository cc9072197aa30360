import { BULK_LIMIT_MESSAGE, MAX_BULK_CUSTOMER_COUNT } from "@roundbook/domain/bulk-changes";
import type { ReactNode } from "react";
import { Checkbox } from "@/components/controls/Checkbox";
import { formatNumber } from "@/lib/format/numbers";
import type { CustomerSelection } from "./use-customer-selection";

export function SelectAllCheckbox({ selection }: { selection: CustomerSelection }): ReactNode {
  const { matchCount = 0, count, includesAllMatches } = selection;
  const isOverLimit = matchCount > MAX_BULK_CUSTOMER_COUNT;
  const isDisabled = matchCount === 0 || isOverLimit;
  return (
    <Checkbox
      label={isDisabled ? "Select all" : `Select all (${formatNumber(matchCount)})`}
      detail={isOverLimit ? BULK_LIMIT_MESSAGE : undefined}
      isChecked={includesAllMatches && count === matchCount}
      isDisabled={isDisabled}
      onChange={selection.setIncludesAllMatches}
    />
  );
}
