import { isIsoDate, type IsoDate } from "@roundbook/domain/dates";
import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { parseISO } from "date-fns/parseISO";
import { router, useLocalSearchParams } from "expo-router";
import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { Screen } from "@/components/layout/Screen";
import { QueryFallback } from "@/components/states/QueryFallback";
import { useTheme } from "@/components/theme/use-theme";
import { useNow } from "@/lib/clock";
import { toLocalDate } from "@/lib/format/dates";
import { useSession } from "@/lib/session/account-context";
import { useEventsQuery } from "../events/event-queries";
import { InboxButton } from "../inbox/InboxButton";
import { useUsersQuery } from "../users/user-queries";
import { DayView } from "./DayView";
import { MonthView } from "./MonthView";
import { getViewRange, listDays, SCHEDULE_VIEWS, shiftDate } from "./schedule-ranges";
import { ScheduleToolbar } from "./ScheduleToolbar";
import { ViewTransition } from "./ViewTransition";
import { WeekStrip } from "./WeekStrip";
import { WeekView } from "./WeekView";

const VIEW_COMPONENTS = { day: DayView, week: WeekView, month: MonthView };

export function ScheduleScreen(): ReactNode {
  const { isWide } = useTheme();
  const { user, company } = useSession();
  const params = useLocalSearchParams<{ view?: string; date?: string; userId?: string }>();
  const now = useNow();
  const view = SCHEDULE_VIEWS.find((name) => name === params.view) ?? "day";
  const date = isIsoDate(params.date) ? params.date : toLocalDate(now);
  const personId = params.userId || user.id;
  const range = getViewRange(view, date, company.weekStart);
  const { query, events } = useEventsQuery(range, personId);
  // Puts the colleagues on the device, so that an event planned offline can have invitees.
  useUsersQuery();

  const movePeriod = (stepCount: number): void =>
    router.setParams({ date: shiftDate(view, date, stepCount) });
  const selectDay = (day: IsoDate): void =>
    router.setParams({ view: view === "month" ? "week" : "day", date: day });
  const viewProps = { date, days: listDays(range), personId, now, onSelectDay: selectDay };
  const ViewComponent = VIEW_COMPONENTS[view];

  return (
    <Screen
      title={format(parseISO(date), isWide ? "MMMM yyyy" : "MMMM")}
      overline={isWide || isThisYear(parseISO(date)) ? undefined : date.slice(0, 4)}
      layout="fixed"
      width="full"
      createAction={{
        label: "New event",
        onPress: () => router.push(`/events/new?startAt=${date}`),
      }}
      actions={
        <>
          <IconButton
            icon={ChevronLeftIcon}
            label={`Previous ${view}`}
            onPress={() => movePeriod(-1)}
          />
          <Button
            variant="link"
            label="Today"
            onPress={() => router.setParams({ date: undefined })}
          />
          <IconButton
            icon={ChevronRightIcon}
            label={`Next ${view}`}
            onPress={() => movePeriod(1)}
          />
          {!isWide && <InboxButton />}
        </>
      }
    >
      <ScheduleToolbar view={view} personId={personId} />
      {view === "day" && <WeekStrip {...viewProps} events={events ?? []} />}
      <ViewTransition view={view} periodStart={view === "day" ? date : range.from}>
        {events ? (
          <ViewComponent key={personId} {...viewProps} events={events} />
        ) : (
          <QueryFallback query={query} />
        )}
      </ViewTransition>
    </Screen>
  );
}
