import type { ReactNode } from "react";
import { Notice } from "@/components/display/Notice";
import type { OutboxItem } from "@/lib/offline/outbox-item";
import { formatRefusal } from "./refused-change";

export function RefusalNotice({ item, detail }: { item: OutboxItem; detail?: string }): ReactNode {
  return item.error && <Notice tone="danger" message={formatRefusal(item.error)} detail={detail} />;
}
