import { hash } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import { join, relative, sep } from "node:path";

/** The script that tells the web app's service worker which files the exported release has. */
export async function buildReleaseScript(directory: string): Promise<string> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  const paths = entries
    .filter((entry) => entry.isFile())
    .map((entry) => relative(directory, join(entry.parentPath, entry.name)).replaceAll(sep, "/"))
    .filter((path) => /^(index\.html|_expo\/.*\.(js|css)|assets\/.*)$/.test(path))
    .map((path) => encodeURI(`/app/${path}`))
    .sort();
  // Every other file has a content hash in its name.
  const shell = await readFile(join(directory, "index.html"), "utf8");
  const version = hash("sha256", JSON.stringify([paths, shell]));
  return `const RELEASE = ${JSON.stringify({ version, paths })};\n`;
}
