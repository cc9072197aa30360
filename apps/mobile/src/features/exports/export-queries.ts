import { useMutation } from "@tanstack/react-query";
import { type ExportRequest, exportsApi } from "@/lib/api/resources/exports";
import type { ApiMutation } from "@/lib/api/use-api-mutation";
import { useCompanyToday } from "@/lib/session/account-context";

export function useExportMutation(): ApiMutation<void, ExportRequest> {
  const today = useCompanyToday();
  return useMutation({ mutationFn: (request) => exportsApi.saveExport(request, today) });
}
