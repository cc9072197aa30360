import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import SearchXIcon from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { hasErrorCode } from "@/lib/api/api-error";
import { useIsOnline } from "@/lib/offline/connectivity";
import { Button } from "../controls/Button";
import { Notice } from "../display/Notice";
import { EmptyState } from "./EmptyState";
import { Spinner } from "./Spinner";

export type QueryState = {
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
};

/** What a query shows while it has no data: a spinner, an error with Retry, or the offline note. */
export function QueryFallback({ query }: { query: QueryState }): ReactNode {
  const { error, isFetching, refetch } = query;
  if (!useIsOnline()) {
    return (
      <EmptyState
        icon={CloudOffIcon}
        message="Not available offline"
        detail="It will load when the connection is back."
      />
    );
  }
  if (!error || isFetching) return <Spinner />;
  if (hasErrorCode(error, "not_found") || hasErrorCode(error, "forbidden")) {
    return <EmptyState icon={SearchXIcon} message={error.message} />;
  }
  return (
    <Notice tone="danger" message={error.message}>
      <Button variant="secondary" label="Retry" onPress={refetch} />
    </Notice>
  );
}
