import type { ReactNode } from "react";
import type { SyncStatus } from "@/lib/offline/pending-records";
import { Badge } from "./Badge";

/** Marks a record with a queued write. Renders nothing once the server has it. */
export function SyncBadge({ status }: { status: SyncStatus | undefined }): ReactNode {
  if (!status) return null;
  return status === "waiting" ? (
    <Badge label="Waiting to send" tone="warning" />
  ) : (
    <Badge label="Not sent" tone="danger" />
  );
}
