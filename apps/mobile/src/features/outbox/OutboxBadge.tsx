import type { ReactNode } from "react";
import { Badge } from "@/components/display/Badge";
import { useUnsentItems } from "@/lib/offline/use-outbox";

export function OutboxBadge(): ReactNode {
  const items = useUnsentItems();
  const tone = items.some(({ status }) => status === "refused") ? "danger" : "warning";
  return items.length > 0 && <Badge label={String(items.length)} tone={tone} />;
}
