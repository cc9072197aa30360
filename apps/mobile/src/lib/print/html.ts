const ENTITIES: Record<string, string> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "'": "&#39;",
};

/** Markup that is safe to insert into a document. Only the `html` tag makes one. */
export type Html = { readonly markup: string };

type HtmlPart = Html | string | number | false | null | undefined | readonly HtmlPart[];

function renderPart(part: HtmlPart): string {
  if (part === false || part === null || part === undefined) return "";
  if (typeof part === "object")
    return "markup" in part ? part.markup : part.map(renderPart).join("");
  return String(part).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** Escapes every interpolated string. Nested `html` results and arrays of them are inlined. */
export function html(strings: TemplateStringsArray, ...parts: HtmlPart[]): Html {
  return { markup: strings.map((text, index) => text + renderPart(parts[index])).join("") };
}
