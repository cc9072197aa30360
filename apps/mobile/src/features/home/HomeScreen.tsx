import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { Screen } from "@/components/layout/Screen";
import { QueryFallback } from "@/components/states/QueryFallback";
import { useSession } from "@/lib/session/account-context";
import { AttentionCard } from "../attention/AttentionCard";
import { useHomeQuery } from "../figures/figure-queries";
import { InboxButton } from "../inbox/InboxButton";
import { TodayEventsCard } from "../schedule/TodayEventsCard";
import { TargetProgressCard } from "../targets/TargetProgressCard";
import { HomeCharts } from "./HomeCharts";
import { HomeKpis } from "./HomeKpis";

function getGreeting(hour: number): string {
  if (hour < 12) return "Good morning";
  return hour < 18 ? "Good afternoon" : "Good evening";
}

export function HomeScreen(): ReactNode {
  const [firstName] = useSession().user.displayName.split(" ");
  const query = useHomeQuery();
  const home = query.data;
  const now = new Date();
  return (
    <Screen
      overline={format(now, "EEEE d MMMM")}
      title={`${getGreeting(now.getHours())}, ${firstName}`}
      actions={<InboxButton />}
    >
      {home ? <HomeKpis home={home} /> : <QueryFallback query={query} />}
      <TodayEventsCard />
      {home && <HomeCharts home={home} />}
      {home && (
        <TargetProgressCard
          title="Targets this month"
          progress={home.thisMonth}
          filters={{ period: "month" }}
        />
      )}
      <AttentionCard />
    </Screen>
  );
}
