import { type ReactNode, useEffect, useState } from "react";
import { SearchBox } from "@/components/controls/SearchBox";
import { useIsOnline } from "@/lib/offline/connectivity";
import { useListParams } from "./use-list-params";

const SEARCH_DELAY_MS = 200;

/** Holds the text while it is typed, so that the URL and the list change only after a pause. */
export function CustomerSearchBox(): ReactNode {
  const { filters, setParams } = useListParams();
  const [typedText, setTypedText] = useState<string>();
  // The pause saves requests, and an offline search makes none.
  const delayMs = useIsOnline() ? SEARCH_DELAY_MS : 0;
  const appliedText = filters.q ?? "";
  if (typedText === appliedText) setTypedText(undefined);

  useEffect(() => {
    if (typedText === undefined) return;
    const timer = setTimeout(() => setParams({ q: typedText }), delayMs);
    return () => clearTimeout(timer);
  }, [typedText, setParams, delayMs]);

  return (
    <SearchBox
      label="Search customers"
      placeholder="Name, contact, phone or tax ID"
      value={typedText ?? appliedText}
      onChange={setTypedText}
    />
  );
}
