import { networkInterfaces } from "node:os";
import { runCommand } from "../apps/backend/src/common/run-command.ts";
import { createApp } from "../apps/backend/src/http/create-app.ts";
import { Settings } from "../apps/backend/src/settings.ts";
import { formatTestLogins } from "./demo/test-logins.ts";
import { prepareDevDatabase } from "./dev-database.ts";
import { spawnExpo } from "./expo-cli.ts";

function listNetworkAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address);
}

await runCommand(async () => {
  const databaseUrl = await prepareDevDatabase();

  const appPort = process.env.APP_PORT ?? "8081";
  const appOrigins = ["localhost", "127.0.0.1", ...listNetworkAddresses()].map(
    (host) => `http://${host}:${appPort}`,
  );
  const settings = new Settings({
    LOG_LEVEL: "warn",
    ...process.env,
    DATABASE_URL: databaseUrl,
    CORS_ORIGINS: appOrigins.join(),
  });
  const app = await createApp({ settings });
  await app.listen(settings.port);

  console.log(`
Roundbook    ${appOrigins[0]}
On a phone   ${appOrigins[2] ?? "(no network)"}, or scan Expo's QR code
API          http://localhost:${settings.port}

${formatTestLogins()}
`);

  const expo = spawnExpo(["start", "--port", appPort], {
    EXPO_PUBLIC_DEV_API_PORT: String(settings.port),
  });
  for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => expo.kill(signal));
  expo.on("exit", (code) => process.exit(code ?? 0));
});
