import type { ReactNode } from "react";
import { Notice } from "@/components/display/Notice";
import { formatDate } from "@/lib/format/dates";
import { usePoolReturnQuery } from "./pool-rule-queries";

export function PoolReturnNotice({ customerId }: { customerId: string }): ReactNode {
  const returnAt = usePoolReturnQuery(customerId).data?.returnAt;
  if (!returnAt) return null;
  return (
    <Notice
      tone="warning"
      message={`Returns to the pool on ${formatDate(returnAt)}`}
      detail="Log a visit, plan an event or open an opportunity to keep it."
    />
  );
}
