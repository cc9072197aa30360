import { foldText } from "@roundbook/domain/search";

export type Option<Value extends string = string> = {
  value: Value;
  label: string;
  detail?: string;
};

/** More options than this get a search box. */
export const MAX_OPTIONS_WITHOUT_SEARCH = 8;
const MAX_RENDERED_OPTIONS = 60;

export function toOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.entries(labels) as [Value, string][]).map(([value, label]) => ({ value, label }));
}

/** The first options that match. The rest of a long list is reached by typing more. */
export function filterOptions<Value extends string>(
  options: readonly Option<Value>[],
  query: string,
): Option<Value>[] {
  const terms = foldText(query).split(/\s+/);
  return options
    .filter(({ label, detail = "" }) => {
      const text = foldText(`${label} ${detail}`);
      return terms.every((term) => text.includes(term));
    })
    .slice(0, MAX_RENDERED_OPTIONS);
}
