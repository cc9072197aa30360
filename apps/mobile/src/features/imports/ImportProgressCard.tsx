import type { ImportDto } from "@roundbook/backend/imports/dto/import.dto";
import type { ReactNode } from "react";
import { Card } from "@/components/display/Card";
import { ProgressBar } from "@/components/display/ProgressBar";
import { Text } from "@/components/display/Text";
import { formatCount, formatNumber } from "@/lib/format/numbers";
import { describeStatus } from "./import-status";

export function ImportProgressCard({ job }: { job: ImportDto }): ReactNode {
  const title = job.dryRun ? "Checking every row" : describeStatus(job).label;
  return (
    <Card title={title}>
      <ProgressBar label={title} fraction={job.progress} />
      <Text variant="label">
        {formatNumber(job.progress * job.rowCount, 0)} of {formatCount(job.rowCount, "row")}
      </Text>
      {!job.dryRun && (
        <Text variant="meta">
          You can leave this screen. The changes appear all at once at the end.
        </Text>
      )}
    </Card>
  );
}
