import {
  FILE_TOO_LARGE_MESSAGE,
  getMaxImportRows,
  MAX_IMPORT_BYTES,
} from "@roundbook/domain/imports";
import type { TransferKind } from "@roundbook/domain/transfer";
import { useMutation } from "@tanstack/react-query";
import DownloadIcon from "lucide-react-native/icons/download";
import FileSpreadsheetIcon from "lucide-react-native/icons/file-spreadsheet";
import UploadIcon from "lucide-react-native/icons/upload";
import { type ReactNode, useState } from "react";
import { Card } from "@/components/display/Card";
import { Notice } from "@/components/display/Notice";
import { ProgressBar } from "@/components/display/ProgressBar";
import { Grid } from "@/components/layout/Grid";
import { EmptyState } from "@/components/states/EmptyState";
import { useTheme } from "@/components/theme/use-theme";
import { type ImportDraft, importsApi } from "@/lib/api/resources/imports";
import { formatCount } from "@/lib/format/numbers";
import { pickFile } from "@/lib/platform/pick-file";
import { useDownloadMutation } from "../import-queries";
import { WizardScreen } from "./WizardScreen";

type FileStepProps = { kind: TransferKind; onUploaded: (draft: ImportDraft) => void };

export function FileStep({ kind, onUploaded }: FileStepProps): ReactNode {
  const { tw } = useTheme();
  const [progress, setProgress] = useState<number>();
  const template = useDownloadMutation(() => importsApi.saveTemplate(kind));
  const upload = useMutation({
    mutationFn: async () => {
      const file = await pickFile();
      if (!file) return;
      if ((file.size ?? 0) > MAX_IMPORT_BYTES) throw new Error(FILE_TOO_LARGE_MESSAGE);
      const { id } = await importsApi.uploadFile(file, setProgress);
      onUploaded({ kind, uploadId: id, fileName: file.name, mapping: {} });
    },
    onSettled: () => setProgress(undefined),
  });

  return (
    <WizardScreen draft={{ kind }} step="File">
      {upload.error && <Notice tone="danger" message={upload.error.message} />}
      <Grid wideColumns={2}>
        <Card style={tw`grow`}>
          <EmptyState
            icon={FileSpreadsheetIcon}
            message="A CSV file or an Excel workbook"
            detail={`Your own spreadsheet, or an export from Salesforce, HubSpot, Pipedrive or Zoho. Up to 50 MB and ${formatCount(getMaxImportRows(kind), "row")}.`}
            action={{
              variant: "primary",
              label: "Choose file",
              icon: UploadIcon,
              needsConnection: true,
              isBusy: upload.isPending,
              onPress: upload.mutate,
            }}
          />
          {progress !== undefined && <ProgressBar label="Uploading" fraction={progress} />}
        </Card>
        <Card style={tw`grow justify-center`}>
          <EmptyState
            message="Starting from nothing?"
            detail="The template has the right columns, and one example row to replace with your own."
            action={{
              label: "Download template",
              icon: DownloadIcon,
              needsConnection: true,
              isBusy: template.isPending,
              onPress: template.mutate,
            }}
          />
        </Card>
      </Grid>
    </WizardScreen>
  );
}
