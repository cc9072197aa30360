import type { ImportDto } from "@roundbook/backend/imports/dto/import.dto";
import DownloadIcon from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { Card } from "@/components/display/Card";
import { importsApi } from "@/lib/api/resources/imports";
import { formatNumber } from "@/lib/format/numbers";
import { useDownloadMutation } from "./import-queries";
import { RemarkRow } from "./RemarkRow";

const MAX_SHOWN_PROBLEMS = 20;

export function RefusedRowsCard({ job }: { job: ImportDto }): ReactNode {
  const download = useDownloadMutation(() => importsApi.saveRefusedRows(job));
  const hiddenCount = job.refused - MAX_SHOWN_PROBLEMS;
  const downloadButton = (
    <Button
      variant="link"
      label="Download"
      accessibilityLabel="Download refused rows"
      icon={DownloadIcon}
      needsConnection
      isBusy={download.isPending}
      onPress={download.mutate}
    />
  );
  return (
    <Card title="Refused rows" action={downloadButton} hasRows>
      {job.problems.slice(0, MAX_SHOWN_PROBLEMS).map(({ row, message }) => (
        <RemarkRow key={row} message={message} label={`Row ${row}`} tone="danger" />
      ))}
      {hiddenCount > 0 && (
        <RemarkRow message={`${formatNumber(hiddenCount)} more in the download`} />
      )}
    </Card>
  );
}
