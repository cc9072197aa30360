import type { ImportDto, ImportSummaryDto } from "@roundbook/backend/imports/dto/import.dto";
import type { InspectionDto } from "@roundbook/backend/imports/dto/inspection.dto";
import { useMutation, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { showErrorToast } from "@/components/overlays/feedback";
import { type ImportDraft, importsApi } from "@/lib/api/resources/imports";
import { type ApiMutation, useApiMutation } from "@/lib/api/use-api-mutation";
import { type PagedQuery, useApiQuery, usePagedQuery } from "@/lib/api/use-api-query";
import { isRunning } from "./import-status";

const POLL_INTERVAL_MS = 500;

export function useImportsQuery(): PagedQuery<ImportSummaryDto> {
  return usePagedQuery({ queryKey: ["imports"], fetchPage: importsApi.listImports });
}

export function useImportQuery(id: string): UseQueryResult<ImportDto> {
  return useApiQuery<ImportDto>({
    queryKey: ["import", id],
    queryFn: () => importsApi.getImport(id),
    refetchInterval: ({ state }) =>
      state.data && isRunning(state.data) ? POLL_INTERVAL_MS : false,
    meta: { isMemoryOnly: true },
  });
}

/** An upload never changes, and reading it is slow, so the result is not refetched. */
export function useInspectionQuery(draft: ImportDraft): UseQueryResult<InspectionDto> {
  return useApiQuery({
    queryKey: ["import-inspection", draft],
    queryFn: () => importsApi.inspectFile(draft),
    staleTime: "static",
    meta: { isMemoryOnly: true },
  });
}

/** Starts a preview, an import or an undo, and shows its answer at once. */
export function useJobMutation(startJob: () => Promise<ImportDto>): ApiMutation<ImportDto> {
  const queryClient = useQueryClient();
  return useApiMutation(async () => {
    const job = await startJob();
    queryClient.setQueryData(["import", job.id], job);
    return job;
  });
}

export function useDownloadMutation(saveFile: () => Promise<void>): ApiMutation<void> {
  return useMutation<void>({ mutationFn: saveFile, onError: showErrorToast });
}

/** A finished job can have changed any record, also colleagues and groups. */
export function useRefreshAfterJob(job: ImportDto | undefined): void {
  const queryClient = useQueryClient();
  const isJobRunning = job !== undefined && isRunning(job);
  useEffect(() => {
    if (isJobRunning) return () => void queryClient.invalidateQueries();
  }, [isJobRunning, queryClient]);
}
