import { TRANSFER_KIND_LABELS } from "@roundbook/domain/transfer";
import { useLocalSearchParams } from "expo-router";
import UndoIcon from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { Screen } from "@/components/layout/Screen";
import { runAfterConfirmation } from "@/components/overlays/feedback";
import { QueryFallback } from "@/components/states/QueryFallback";
import { useTheme } from "@/components/theme/use-theme";
import { importsApi } from "@/lib/api/resources/imports";
import { formatDateTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { goBack } from "@/lib/navigation";
import { useImportQuery, useJobMutation, useRefreshAfterJob } from "./import-queries";
import { ImportReport } from "./ImportReport";

export function ImportScreen(): ReactNode {
  const { tw, isWide } = useTheme();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useImportQuery(id);
  const undo = useJobMutation(() => importsApi.startUndo(id));
  const job = query.data;
  useRefreshAfterJob(job);

  const confirmUndo = (): Promise<void> =>
    runAfterConfirmation(
      {
        title: "Undo this import?",
        message:
          "New records are removed and updated ones get their earlier values back. Records that were changed or used since are kept.",
        confirmLabel: "Undo import",
        isDestructive: true,
      },
      undo.mutateAsync,
    );

  const canUndo = job?.status === "done" && (!job.undoStatus || job.undoStatus === "failed");
  const footer = (
    <>
      {canUndo && (
        <Button
          variant="danger"
          label="Undo"
          icon={UndoIcon}
          needsConnection
          isBusy={undo.isPending}
          onPress={confirmUndo}
        />
      )}
      <Button
        label="Close"
        onPress={() => goBack("/settings/imports")}
        style={isWide ? tw`min-w-40` : tw`flex-1`}
      />
    </>
  );

  return (
    <Screen
      title={job?.fileName ?? "Import"}
      overline={
        job &&
        joinDetails([TRANSFER_KIND_LABELS[job.kind], job.authorName, formatDateTime(job.createdAt)])
      }
      backTo="/settings/imports"
      footer={footer}
    >
      {job ? <ImportReport job={job} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
