import { FOLLOW_UP_VIEWS, type FollowUpView, getFollowUpView } from "@roundbook/domain/work-logs";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { Text } from "@/components/display/Text";
import { Grid } from "@/components/layout/Grid";
import { Screen } from "@/components/layout/Screen";
import { QueryFallback } from "@/components/states/QueryFallback";
import { useTheme } from "@/components/theme/use-theme";
import { useCompanyToday } from "@/lib/session/account-context";
import { type FollowUp, useOwnFollowUpsQuery } from "./follow-up-queries";
import { FollowUpList } from "./FollowUpList";
import { PostponeSheet } from "./PostponeSheet";
import { useTickFollowUp } from "./use-tick-follow-up";

// From this window width, three columns each have room for a card's three buttons.
const THREE_COLUMN_BREAKPOINT = 1200;

const VIEW_LABELS: Record<FollowUpView, string> = {
  overdue: "Overdue",
  today: "Today",
  upcoming: "Upcoming",
};

function FollowUpViews({ followUps }: { followUps: FollowUp[] }): ReactNode {
  const { tw } = useTheme();
  const today = useCompanyToday();
  const params = useLocalSearchParams<{ view?: string }>();
  const hasColumns = useWindowDimensions().width >= THREE_COLUMN_BREAKPOINT;
  const tickFollowUp = useTickFollowUp();
  const [postponedFollowUp, setPostponedFollowUp] = useState<FollowUp>();

  const filterByView = (view: FollowUpView): FollowUp[] =>
    followUps.filter(({ dueOn }) => getFollowUpView(dueOn, today) === view);
  const formatViewLabel = (view: FollowUpView): string =>
    `${VIEW_LABELS[view]} · ${filterByView(view).length}`;
  const renderList = (view: FollowUpView): ReactNode => (
    <FollowUpList
      key={view}
      view={view}
      followUps={filterByView(view)}
      onDone={tickFollowUp}
      onPostpone={setPostponedFollowUp}
    />
  );

  const [mostUrgentView] = useState(
    () => FOLLOW_UP_VIEWS.find((view) => filterByView(view).length > 0) ?? "today",
  );
  const currentView = FOLLOW_UP_VIEWS.find((view) => view === params.view) ?? mostUrgentView;

  return (
    <>
      {hasColumns ? (
        <Grid wideColumns={3}>
          {FOLLOW_UP_VIEWS.map((view) => (
            <View key={view} style={tw`gap-3`}>
              <Text variant="strong" color="body" role="heading" aria-level={2}>
                {formatViewLabel(view)}
              </Text>
              {renderList(view)}
            </View>
          ))}
        </Grid>
      ) : (
        <>
          <SegmentedControl
            label="Due date"
            options={FOLLOW_UP_VIEWS.map((view) => ({ value: view, label: formatViewLabel(view) }))}
            value={currentView}
            onChange={(view) => router.setParams({ view })}
          />
          {renderList(currentView)}
        </>
      )}
      {postponedFollowUp && (
        <PostponeSheet
          followUp={postponedFollowUp}
          onClose={() => setPostponedFollowUp(undefined)}
        />
      )}
    </>
  );
}

export function FollowUpsScreen(): ReactNode {
  const { query, followUps } = useOwnFollowUpsQuery();
  return (
    <Screen title="Follow-ups" backTo="/" isInSidebar>
      {followUps ? <FollowUpViews followUps={followUps} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
