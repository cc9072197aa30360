import type { FollowUpView } from "@roundbook/domain/work-logs";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Card } from "@/components/display/Card";
import { EmptyState } from "@/components/states/EmptyState";
import { useTheme } from "@/components/theme/use-theme";
import type { FollowUp } from "./follow-up-queries";
import { FollowUpCard, type FollowUpHandlers } from "./FollowUpCard";

const PAGE_SIZE = 25;

const EMPTY_MESSAGES: Record<FollowUpView, string> = {
  overdue: "Nothing overdue",
  today: "Nothing due today",
  upcoming: "Nothing upcoming",
};

type FollowUpListProps = FollowUpHandlers & { view: FollowUpView; followUps: FollowUp[] };

export function FollowUpList({ view, followUps, ...handlers }: FollowUpListProps): ReactNode {
  const { tw } = useTheme();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (followUps.length === 0) {
    return (
      <Card>
        <EmptyState
          icon={CircleCheckIcon}
          message={EMPTY_MESSAGES[view]}
          detail="Give a work log a next-step date and it becomes a follow-up."
        />
      </Card>
    );
  }
  return (
    <View style={tw`gap-3`}>
      {followUps.slice(0, visibleCount).map((followUp) => (
        <FollowUpCard key={followUp.id} followUp={followUp} {...handlers} />
      ))}
      {followUps.length > visibleCount && (
        <Button
          variant="secondary"
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}
