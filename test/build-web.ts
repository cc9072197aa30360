// Exports the dev entry, with its stand-ins, for the browser tests.
import { cpSync } from "node:fs";
import { join } from "node:path";
import { DEV_APP_DIRECTORY, spawnExpo } from "../dev/expo-cli.ts";

// Expo copies only a public directory that lies inside the project root.
const PUBLIC_DIRECTORY = new URL("../apps/mobile/public", import.meta.url);

spawnExpo(["export", "--platform", "web", ...process.argv.slice(2)]).on("exit", (code) => {
  if (code === 0) cpSync(PUBLIC_DIRECTORY, join(DEV_APP_DIRECTORY, "dist"), { recursive: true });
  process.exit(code ?? 1);
});
