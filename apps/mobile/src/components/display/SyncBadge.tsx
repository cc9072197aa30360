import type { ReactNode } from "react";
import type { SyncStatus } from "@/lib/offline/pending-records";
import { Badge } from "./Badge";

export const SYNC_BADGES = {
  waiting: { label: "Waiting to send", tone: "warning" },
  refused: { label: "Not sent", tone: "danger" },
} as const;

/** Marks a record with a queued write. Renders nothing once the server has it. */
export function SyncBadge({ status }: { status: SyncStatus | undefined }): ReactNode {
  return status && <Badge {...SYNC_BADGES[status]} />;
}
