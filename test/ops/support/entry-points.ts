import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

const ROOT_URL = new URL("../../../", import.meta.url);

export type EntryPointName = "main" | "migrate" | "operator";

/** The arguments for `node` that run a built entry point with the flags of `npm start`. */
export function getEntryPointArguments(name: EntryPointName): string[] {
  const { scripts } = JSON.parse(readFileSync(new URL("package.json", ROOT_URL), "utf8")) as {
    scripts: { start: string };
  };
  const script = fileURLToPath(new URL(`apps/backend/dist/${name}.js`, ROOT_URL));
  return [...(scripts.start.match(/--\S+/g) ?? []), script];
}
