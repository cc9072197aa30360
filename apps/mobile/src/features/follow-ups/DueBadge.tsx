import { countDaysBetween, type IsoDate } from "@roundbook/domain/dates";
import { getFollowUpView } from "@roundbook/domain/work-logs";
import type { ReactNode } from "react";
import { Badge } from "@/components/display/Badge";
import { formatDate } from "@/lib/format/dates";
import { formatCount } from "@/lib/format/numbers";
import { useCompanyToday } from "@/lib/session/account-context";

export function DueBadge({ dueOn }: { dueOn: IsoDate }): ReactNode {
  const today = useCompanyToday();
  switch (getFollowUpView(dueOn, today)) {
    case "overdue":
      return (
        <Badge
          tone="danger"
          label={`${formatCount(countDaysBetween(dueOn, today), "day")} overdue`}
        />
      );
    case "today":
      return <Badge tone="warning" label="Due today" />;
    case "upcoming":
      return <Badge label={`Due ${formatDate(dueOn)}`} />;
  }
}
