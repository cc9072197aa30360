import { CUSTOMER_SORT_LABELS } from "@roundbook/domain/customers";
import { router } from "expo-router";
import ArrowDownUpIcon from "lucide-react-native/icons/arrow-down-up";
import DownloadIcon from "lucide-react-native/icons/download";
import ListChecksIcon from "lucide-react-native/icons/list-checks";
import StarIcon from "lucide-react-native/icons/star";
import { type ReactNode, useState } from "react";
import { HeaderButton } from "@/components/controls/HeaderButton";
import { toOptions } from "@/components/controls/options";
import { OptionSheet } from "@/components/overlays/OptionSheet";
import { useTheme } from "@/components/theme/use-theme";
import { useHasRole } from "@/lib/session/account-context";
import { ExportSheet } from "../exports/ExportSheet";
import { useListParams } from "./use-list-params";

export function CustomerListActions({ onSelect }: { onSelect: () => void }): ReactNode {
  const { isWide } = useTheme();
  const isManager = useHasRole("manager");
  const { filters, sort, setParams } = useListParams();
  const [openSheet, setOpenSheet] = useState<"sort" | "export">();
  const closeSheet = (): void => setOpenSheet(undefined);
  const actions = [
    { icon: ListChecksIcon, label: "Select", onPress: onSelect },
    isManager && { icon: DownloadIcon, label: "Export", onPress: () => setOpenSheet("export") },
    !isWide && { icon: StarIcon, label: "Watch list", onPress: () => router.push("/watch-list") },
    {
      icon: ArrowDownUpIcon,
      label: `Sort: ${CUSTOMER_SORT_LABELS[sort]}`,
      onPress: () => setOpenSheet("sort"),
    },
  ].filter((action) => action !== false);

  return (
    <>
      {actions.map((action, index) => (
        <HeaderButton key={index} {...action} />
      ))}
      {openSheet === "export" && (
        <ExportSheet kind="customers" filters={{ ...filters, sort }} onClose={closeSheet} />
      )}
      {openSheet === "sort" && (
        <OptionSheet
          title="Sort by"
          options={toOptions(CUSTOMER_SORT_LABELS)}
          value={sort}
          onChange={(value) => setParams({ sort: value })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
