import type { ReactNode } from "react";
import { Badge } from "@/components/display/Badge";
import { SyncBadge } from "@/components/display/SyncBadge";
import { Text } from "@/components/display/Text";
import { formatRelativeDate } from "@/lib/format/dates";
import { useCompanyToday } from "@/lib/session/account-context";
import { isVisitOverdue } from "./customer-filters";
import type { Customer } from "./customer-queries";

/** A row's last visit date and status badges. */
export function LastVisit({ customer }: { customer: Customer }): ReactNode {
  const today = useCompanyToday();
  const { lastVisitAt, syncStatus } = customer;
  return (
    <>
      <Text variant="meta">{lastVisitAt ? formatRelativeDate(lastVisitAt) : "No visits"}</Text>
      {isVisitOverdue(customer, today) && <Badge label="Overdue" tone="warning" />}
      <SyncBadge status={syncStatus} />
    </>
  );
}
