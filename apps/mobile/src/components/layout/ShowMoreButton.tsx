import type { ReactNode } from "react";
import type { PagedQuery } from "@/lib/api/use-api-query";
import { Button } from "../controls/Button";
import { BookSubsetNote } from "../states/BookSubsetNote";

/** Loads the next page of a list that sits inside a scrolling screen. */
export function ShowMoreButton({ query }: { query: PagedQuery<unknown> }): ReactNode {
  if (query.isBookSubset) return <BookSubsetNote query={query} />;
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="link"
      label={query.isFetchNextPageError ? "Could not load more. Retry" : "Show more"}
      needsConnection
      isBusy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
