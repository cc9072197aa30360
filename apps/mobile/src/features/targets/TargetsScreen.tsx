import type { TargetDto } from "@roundbook/backend/targets/dto/target.dto";
import { getMonthRange, getMonthStart, isIsoDate } from "@roundbook/domain/dates";
import { router, useLocalSearchParams } from "expo-router";
import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import CopyIcon from "lucide-react-native/icons/copy";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { SearchBox } from "@/components/controls/SearchBox";
import { Avatar } from "@/components/display/Avatar";
import { Icon } from "@/components/display/Icon";
import { ListRow } from "@/components/display/ListRow";
import { Text } from "@/components/display/Text";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { showErrorToast, showToast } from "@/components/overlays/feedback";
import { EmptyState } from "@/components/states/EmptyState";
import { useTheme } from "@/components/theme/use-theme";
import { filterBySearch } from "@/lib/filter-by-search";
import { formatCount, formatMoney } from "@/lib/format/numbers";
import { joinDetails } from "@/lib/format/text";
import { useCompanyToday, useSession } from "@/lib/session/account-context";
import { formatPeriod, formatPersonName } from "../figures/figure-format";
import { useCopyTargetsMutation, useTargetsQuery } from "./target-queries";
import { TargetSheet } from "./TargetSheet";

function describeTarget({ wonValue, visits }: TargetDto, currency: string): string {
  const details = joinDetails([
    wonValue !== null && `${formatMoney(wonValue, currency)} won`,
    visits !== null && formatCount(visits, "visit"),
  ]);
  return details || "No target";
}

function MonthStepper({ month }: { month: string }): ReactNode {
  const { tw } = useTheme();
  const shiftMonth = (offset: number): void =>
    router.setParams({ month: getMonthStart(month, offset).slice(0, 7) });
  return (
    <View style={tw`flex-row items-center rounded-lg border border-line bg-card`}>
      <IconButton icon={ChevronLeftIcon} label="Previous month" onPress={() => shiftMonth(-1)} />
      <Text variant="strong" aria-live="polite" style={tw`flex-1 text-center`}>
        {formatPeriod(getMonthRange(month))}
      </Text>
      <IconButton icon={ChevronRightIcon} label="Next month" onPress={() => shiftMonth(1)} />
    </View>
  );
}

function CopyButton({ month }: { month: string }): ReactNode {
  const mutation = useCopyTargetsMutation();
  const copyTargets = (): void =>
    mutation.mutate(month, {
      onError: showErrorToast,
      onSuccess: ({ copiedCount }) =>
        showToast(
          copiedCount > 0
            ? `Copied the targets of ${formatCount(copiedCount, "person", "people")}`
            : "Nothing to copy. Targets that are already set stay as they are.",
        ),
    });
  return (
    <Button
      variant="secondary"
      icon={CopyIcon}
      label="Copy previous month"
      needsConnection
      isBusy={mutation.isPending}
      onPress={copyTargets}
    />
  );
}

export function TargetsScreen(): ReactNode {
  const { currency } = useSession().company;
  const today = useCompanyToday();
  const params = useLocalSearchParams<{ month: string }>();
  const month = isIsoDate(`${params.month}-01`) ? params.month : today.slice(0, 7);
  const query = useTargetsQuery(month);
  const [search, setSearch] = useState("");
  const [editedTarget, setEditedTarget] = useState<TargetDto>();
  const targets =
    query.data && filterBySearch(query.data, search, ({ displayName }) => displayName);

  return (
    <Screen
      title="Targets"
      backTo="/settings"
      layout="fixed"
      width="narrow"
      actions={<CopyButton month={month} />}
    >
      <MonthStepper month={month} />
      <SearchBox
        label="Search people"
        placeholder="Search people"
        value={search}
        onChange={setSearch}
      />
      <PagedList
        query={query}
        items={targets?.map((target) => ({ ...target, id: target.userId }))}
        emptyState={<EmptyState message="No matches" />}
        renderRow={(target) => (
          <ListRow
            title={formatPersonName(target)}
            subtitle={describeTarget(target, currency)}
            leading={<Avatar name={target.displayName} isRound />}
            trailing={<Icon icon={ChevronRightIcon} size={18} color="muted" />}
            onPress={() => setEditedTarget(target)}
          />
        )}
      />
      {editedTarget && (
        <TargetSheet target={editedTarget} onClose={() => setEditedTarget(undefined)} />
      )}
    </Screen>
  );
}
