import type { ReactNode } from "react";
import { EmptyState } from "@/components/states/EmptyState";

export function AttentionEmptyState(): ReactNode {
  return (
    <EmptyState
      message="Nothing needs attention."
      detail="Customers that are due a visit and opportunities that stall will show here."
    />
  );
}
