import type { TeamMemberDto } from "@roundbook/backend/figures/dto/dashboard.dto";
import ArrowDownIcon from "lucide-react-native/icons/arrow-down";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { Icon } from "@/components/display/Icon";
import { Text } from "@/components/display/Text";
import { useHasMultipleColumns } from "@/components/layout/Grid";
import { useTheme } from "@/components/theme/use-theme";
import { useSession } from "@/lib/session/account-context";
import { formatPersonName } from "../figures/figure-format";
import { openFigure } from "../figures/open-figure";
import {
  formatTeamCell,
  formatTeamCellProgress,
  TEAM_COLUMNS,
  type TeamFigure,
} from "./team-columns";
import type { DashboardFilters } from "./use-dashboard-filters";

const MAX_AMOUNT_LENGTHS = { phone: 5, wide: 11 };

type TeamHeaderRowProps = { sort: TeamFigure; onSort: (figure: TeamFigure) => void };

export function TeamHeaderRow({ sort, onSort }: TeamHeaderRowProps): ReactNode {
  const { tw } = useTheme();
  const isWide = useHasMultipleColumns();
  return (
    <View style={tw.style("flex-row items-center bg-fill pl-4", isWide ? "pr-4" : "pr-1")}>
      {isWide && (
        <Text variant="caption" color="secondary" style={tw`w-1/4`}>
          Person
        </Text>
      )}
      {TEAM_COLUMNS.map(({ figure, label, shortLabel }) => (
        <Touchable
          key={figure}
          aria-label={figure === sort ? `Sorted by ${label}` : `Sort by ${label}`}
          onPress={() => onSort(figure)}
          style={tw.style("min-h-11 flex-1 flex-row items-center gap-0.5", isWide && "justify-end")}
        >
          <Text
            variant="caption"
            color={figure === sort ? "accent" : "secondary"}
            style={tw.style("shrink", isWide && "text-right")}
          >
            {isWide ? label : shortLabel}
          </Text>
          {figure === sort && <Icon icon={ArrowDownIcon} size={12} color="accent" />}
        </Touchable>
      ))}
    </View>
  );
}

type TeamMemberRowProps = { member: TeamMemberDto; filters: DashboardFilters };

function TeamCell({
  member,
  filters,
  figure,
  label,
}: TeamMemberRowProps & { figure: TeamFigure; label: string }): ReactNode {
  const { tw } = useTheme();
  const isWide = useHasMultipleColumns();
  const { currency } = useSession().company;
  const progress = formatTeamCellProgress(member, figure);
  const isAlert = figure === "overdueFollowUps" && member.overdueFollowUps > 0;
  return (
    <Touchable
      aria-label={`${member.displayName}, ${label}: ${formatTeamCell(member, figure, currency)}${progress ? ` (${progress})` : ""}`}
      onPress={() => openFigure(figure, { ...filters, userId: member.userId })}
      style={tw.style("min-h-11 flex-1", isWide ? "items-end justify-center py-1.5" : "pb-2 pt-1")}
    >
      <Text variant="label" color={isAlert ? "danger" : "body"}>
        {formatTeamCell(member, figure, currency, MAX_AMOUNT_LENGTHS[isWide ? "wide" : "phone"])}
      </Text>
      {progress ? <Text variant="meta">{progress}</Text> : null}
    </Touchable>
  );
}

/** On a phone the name has a line of its own above the five cells. */
export function TeamMemberRow({ member, filters }: TeamMemberRowProps): ReactNode {
  const { tw } = useTheme();
  const isWide = useHasMultipleColumns();
  return (
    <View
      style={tw.style(
        "border-b border-divider pl-4",
        isWide ? "flex-row items-center pr-4" : "pr-1 pt-2.5",
      )}
    >
      <Text variant="strong" numberOfLines={2} style={tw.style("pr-3", isWide && "w-1/4")}>
        {formatPersonName(member)}
      </Text>
      <View style={tw.style("flex-row", isWide && "flex-1")}>
        {TEAM_COLUMNS.map(({ figure, label }) => (
          <TeamCell key={figure} member={member} filters={filters} figure={figure} label={label} />
        ))}
      </View>
    </View>
  );
}
