import type { ReactNode } from "react";
import { Badge } from "@/components/display/Badge";

/** Tags beyond `maxCount` show as "+2". */
export function TagBadges({
  tags,
  maxCount = tags.length,
}: {
  tags: string[];
  maxCount?: number;
}): ReactNode {
  return (
    <>
      {tags.slice(0, maxCount).map((tag) => (
        <Badge key={tag} label={tag} tone="info" />
      ))}
      {tags.length > maxCount && <Badge label={`+${tags.length - maxCount}`} />}
    </>
  );
}
