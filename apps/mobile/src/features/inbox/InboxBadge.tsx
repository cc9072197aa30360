import type { ReactNode } from "react";
import { CountBadge } from "@/components/display/CountBadge";
import { useInboxCount } from "./inbox-queries";

export function InboxBadge(): ReactNode {
  return <CountBadge count={useInboxCount()} />;
}
