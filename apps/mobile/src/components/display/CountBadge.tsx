import type { ReactNode } from "react";
import { Badge } from "./Badge";

/** How many things wait for the user. Renders nothing for zero. */
export function CountBadge({ count }: { count: number }): ReactNode {
  return count > 0 && <Badge label={count > 99 ? "99+" : String(count)} tone="danger" />;
}
