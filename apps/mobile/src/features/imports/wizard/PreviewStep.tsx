import type { ReactNode } from "react";
import { QueryFallback } from "@/components/states/QueryFallback";
import { type ImportDraft, importsApi } from "@/lib/api/resources/imports";
import { useImportQuery, useJobMutation } from "../import-queries";
import { ImportReport } from "../ImportReport";
import { WizardScreen } from "./WizardScreen";

type PreviewStepProps = {
  draft: ImportDraft;
  previewId: string;
  onBack: () => void;
  onStarted: (importId: string) => void;
};

export function PreviewStep({ draft, previewId, onBack, onStarted }: PreviewStepProps): ReactNode {
  const query = useImportQuery(previewId);
  const start = useJobMutation(() => importsApi.startImport(draft, previewId));
  const preview = query.data;
  const next = {
    label: "Import",
    isDisabled: preview?.status !== "done" || preview.refused === preview.rowCount,
    isBusy: start.isPending,
    onPress: (): void => start.mutate(undefined, { onSuccess: ({ id }) => onStarted(id) }),
  };
  return (
    <WizardScreen
      draft={draft}
      step="Preview"
      navigation={{ onBack, next, problem: start.error?.message }}
    >
      {preview ? <ImportReport job={preview} /> : <QueryFallback query={query} />}
    </WizardScreen>
  );
}
