import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from "@tanstack/react-query";
import { refreshQueries } from "./query-client";

export type ApiMutation<Response, Input = void> = UseMutationResult<Response, Error, Input>;

/** A write that needs a connection. A refusal refreshes the screen too, since it shows stale data. */
export function useApiMutation<Response, Input = void>(
  mutationFn: (input: Input) => Promise<Response>,
  referenceKeys?: readonly QueryKey[],
): ApiMutation<Response, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => mutationFn(input),
    onSettled: () => void refreshQueries(queryClient, referenceKeys),
  });
}
