import type { AttentionItemDto } from "@roundbook/backend/attention/dto/attention.dto";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { ListRow } from "@/components/display/ListRow";
import { useTheme } from "@/components/theme/use-theme";
import { formatCount, formatMoney } from "@/lib/format/numbers";
import { joinDetails } from "@/lib/format/text";
import { useSession } from "@/lib/session/account-context";

function describeReason({ reason, days }: AttentionItemDto): string {
  const duration = formatCount(days, "day");
  switch (reason) {
    case "visit_overdue":
      return `No visit for ${duration}`;
    case "past_close":
      return `${duration} past expected close`;
    case "quiet":
      return `Quiet for ${duration}`;
  }
}

type AttentionRowProps = { item: AttentionItemDto; onPlanVisit: (item: AttentionItemDto) => void };

export function AttentionRow({ item, onPlanVisit }: AttentionRowProps): ReactNode {
  const { tw } = useTheme();
  const { currency } = useSession().company;
  const { customerId, customerName, opportunityId, opportunityTitle, openValue } = item;
  const title = joinDetails([customerName, opportunityTitle]);
  return (
    <ListRow
      title={title}
      subtitle={joinDetails([
        describeReason(item),
        Number(openValue) > 0 && `${formatMoney(openValue, currency)} open`,
      ])}
      onPress={() =>
        router.push(opportunityId ? `/opportunities/${opportunityId}` : `/customers/${customerId}`)
      }
      actions={
        item.canPlanVisit && (
          <Button
            variant="secondary"
            label="Plan visit"
            accessibilityLabel={`Plan visit: ${title}`}
            onPress={() => onPlanVisit(item)}
            style={tw`mx-2`}
          />
        )
      }
    />
  );
}
