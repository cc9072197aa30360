import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import ts from "typescript";

const REPOSITORY_ROOT = fileURLToPath(new URL("../../..", import.meta.url));
const SOURCE_DIRECTORIES = [
  "apps/backend/src",
  "apps/mobile/src",
  "apps/mobile/app",
  "packages/domain/src",
];
const SOURCE_FILE = /^(?!.*(__tests__|node_modules|\.expo)).*\.tsx?$/;
// A short string or a single word may occur in a library. Hermes stores only ASCII byte for byte.
const DISTINCTIVE_TEXT = /^(?=.*\W)[ -~]{12,}$/;

export function readFiles(directory: string, pathPattern: RegExp): string[] {
  return readdirSync(join(REPOSITORY_ROOT, directory), { recursive: true, encoding: "utf8" })
    .filter((path) => pathPattern.test(path))
    .map((path) => readFileSync(join(REPOSITORY_ROOT, directory, path), "latin1"));
}

function listStringLiterals(source: string): string[] {
  const literals: string[] = [];
  const visitNode = (node: ts.Node): void => {
    if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node)) literals.push(node.text);
    else if (!ts.isImportDeclaration(node)) node.forEachChild(visitNode);
  };
  visitNode(ts.createSourceFile("source.tsx", source, ts.ScriptTarget.Latest));
  return literals;
}

function listExportedNames(source: string): string[] {
  return source.match(/(?<=^export (async function|function|const|class) )\w{12,}/gm) ?? [];
}

/** The strings and exported names of `directory` that the product lacks. Minifying keeps both. */
export function listMarkers(directory: string): string[] {
  const productSource = SOURCE_DIRECTORIES.flatMap((path) => readFiles(path, SOURCE_FILE)).join("");
  const candidates = readFiles(directory, SOURCE_FILE).flatMap((source) => [
    ...listStringLiterals(source).filter((text) => DISTINCTIVE_TEXT.test(text)),
    ...listExportedNames(source),
  ]);
  return [...new Set(candidates)].filter((text) => !productSource.includes(text));
}
