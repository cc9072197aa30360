import type { ReactNode } from "react";
import { useIsOnline } from "@/lib/offline/connectivity";
import { Text } from "../display/Text";
import { useTheme } from "../theme/use-theme";
import { QueryFallback, type QueryState } from "./QueryFallback";

/** Ends a list that shows only the rows held on this device. */
export function BookSubsetNote({ query }: { query: QueryState }): ReactNode {
  const { tw } = useTheme();
  if (useIsOnline()) return <QueryFallback query={query} />;
  return (
    <Text variant="caption" color="muted" style={tw`p-3 text-center`}>
      Showing this device's copy. There may be more online.
    </Text>
  );
}
