import { type ReactNode, useEffect, useState } from "react";
import { SearchBox } from "@/components/controls/SearchBox";
import { useListParams } from "./use-list-params";

const SEARCH_DELAY_MS = 200;

/** Holds the text while it is typed, so that the URL and the list change only after a pause. */
export function CustomerSearchBox(): ReactNode {
  const { filters, setParams } = useListParams();
  const [typedText, setTypedText] = useState<string>();
  const appliedText = filters.q ?? "";
  if (typedText === appliedText) setTypedText(undefined);

  useEffect(() => {
    if (typedText === undefined) return;
    const timer = setTimeout(() => setParams({ q: typedText }), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [typedText, setParams]);

  return (
    <SearchBox
      label="Search customers"
      placeholder="Name, contact, phone or tax ID"
      value={typedText ?? appliedText}
      onChange={setTypedText}
    />
  );
}
