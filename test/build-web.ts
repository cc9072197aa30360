// Exports the dev entry, with its stand-ins, for the browser tests.
import { spawnExpo } from "../dev/expo-cli.ts";

spawnExpo(["export", "--platform", "web", ...process.argv.slice(2)]).on("exit", (code) =>
  process.exit(code ?? 1),
);
