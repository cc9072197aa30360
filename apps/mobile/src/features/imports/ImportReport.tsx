import type { ImportDto } from "@roundbook/backend/imports/dto/import.dto";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Notice } from "@/components/display/Notice";
import { Grid } from "@/components/layout/Grid";
import { useTheme } from "@/components/theme/use-theme";
import { formatCount, formatNumber } from "@/lib/format/numbers";
import { isRunning } from "./import-status";
import { ImportCounts } from "./ImportCounts";
import { ImportProgressCard } from "./ImportProgressCard";
import { NotesCard } from "./NotesCard";
import { RefusedRowsCard } from "./RefusedRowsCard";
import { SamplesCard } from "./SamplesCard";

function OutcomeNotice({ job }: { job: ImportDto }): ReactNode {
  if (job.dryRun) return <Notice message="This is a preview. Nothing is saved until you import." />;
  if (job.undoStatus === "failed")
    return <Notice tone="danger" message="Nothing was undone" detail={job.failure ?? undefined} />;
  if (job.undoStatus === "done") {
    const keptText =
      job.kept > 0
        ? ` ${formatNumber(job.kept)} kept, because they were changed or used since.`
        : "";
    return (
      <Notice
        message="This import was undone"
        detail={`${formatCount(job.undone, "record")} removed or restored.${keptText}`}
      />
    );
  }
  return job.refused > 0 ? (
    <Notice
      tone="warning"
      message="Import finished"
      detail={`${formatCount(job.refused, "row was", "rows were")} refused. Download, correct and import them again.`}
    />
  ) : (
    <Notice tone="success" message="Import finished" />
  );
}

/** The progress and then the result of a preview, an import or an undo. */
export function ImportReport({ job }: { job: ImportDto }): ReactNode {
  const { tw, isWide } = useTheme();
  if (isRunning(job)) return <ImportProgressCard job={job} />;
  if (job.status === "failed")
    return (
      <Notice tone="danger" message="Nothing was imported" detail={job.failure ?? undefined} />
    );

  const hasNotes = job.notes.length > 0 || job.customersCreated > 0;
  const hasRemarks = hasNotes || job.refused > 0;
  return (
    <>
      <OutcomeNotice job={job} />
      <ImportCounts job={job} />
      <Grid wideColumns={hasRemarks && job.samples.length > 0 ? 2 : 1}>
        {hasRemarks && (
          <View style={isWide ? tw`gap-4` : tw`gap-3`}>
            {hasNotes && <NotesCard job={job} />}
            {job.refused > 0 && <RefusedRowsCard job={job} />}
          </View>
        )}
        {job.samples.length > 0 && <SamplesCard job={job} />}
      </Grid>
    </>
  );
}
