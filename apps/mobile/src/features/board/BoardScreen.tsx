import type { BoardFiltersDto } from "@roundbook/backend/opportunities/dto/board.dto";
import { router, useLocalSearchParams } from "expo-router";
import DownloadIcon from "lucide-react-native/icons/download";
import PlusIcon from "lucide-react-native/icons/plus";
import SearchIcon from "lucide-react-native/icons/search";
import { type ReactNode, useMemo, useState } from "react";
import { Button } from "@/components/controls/Button";
import { HeaderButton } from "@/components/controls/HeaderButton";
import { IconButton } from "@/components/controls/IconButton";
import { Screen } from "@/components/layout/Screen";
import { QueryFallback } from "@/components/states/QueryFallback";
import { useTheme } from "@/components/theme/use-theme";
import { useHasRole } from "@/lib/session/account-context";
import { ExportSheet } from "../exports/ExportSheet";
import { type MoveRequest, MoveSheet } from "../opportunities/MoveSheet";
import { useStagesQuery } from "../stages/stage-queries";
import { Board } from "./Board";
import { useBoardQuery } from "./board-queries";
import { BoardFilters } from "./BoardFilters";

// In the header on a phone too: a floating button would cover the Lost drop zone.
const CREATE_ACTION = {
  icon: PlusIcon,
  label: "New opportunity",
  onPress: () => router.push("/opportunities/new"),
};

export function BoardScreen(): ReactNode {
  const { isWide } = useTheme();
  const isManager = useHasRole("manager");
  const { ownerId, closeMonth, flag } = useLocalSearchParams<Partial<BoardFiltersDto>>();
  const filters = useMemo(
    () => ({ ownerId: isManager ? ownerId : undefined, closeMonth, flag }),
    [isManager, ownerId, closeMonth, flag],
  );
  const query = useBoardQuery(filters);
  const [moveRequest, setMoveRequest] = useState<MoveRequest>();
  const [isExporting, setIsExporting] = useState(false);
  // Preloads the report forms, so that a drop opens one at once.
  useStagesQuery();

  const actions = (
    <>
      <HeaderButton
        icon={SearchIcon}
        label="Search"
        onPress={() => router.push("/opportunities")}
      />
      {isManager && (
        <HeaderButton icon={DownloadIcon} label="Export" onPress={() => setIsExporting(true)} />
      )}
      {isWide ? <Button {...CREATE_ACTION} /> : <IconButton {...CREATE_ACTION} />}
    </>
  );
  return (
    <Screen title="Pipeline" layout="fixed" width="full" actions={actions}>
      <BoardFilters filters={filters} />
      {query.data ? (
        <Board columns={query.data.columns} filters={filters} onMove={setMoveRequest} />
      ) : (
        <QueryFallback query={query} />
      )}
      {moveRequest && <MoveSheet {...moveRequest} onClose={() => setMoveRequest(undefined)} />}
      {isExporting && (
        <ExportSheet kind="opportunities" filters={filters} onClose={() => setIsExporting(false)} />
      )}
    </Screen>
  );
}
