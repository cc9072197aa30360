import { fileURLToPath } from "node:url";
import { runCommand } from "./common/run-command.ts";
import { createApp } from "./http/create-app.ts";
import { Settings } from "./settings.ts";

await runCommand(async () => {
  const settings = new Settings(process.env);
  const webAppDirectory = fileURLToPath(new URL("../../mobile/dist", import.meta.url));
  const app = await createApp({ settings, webAppDirectory });
  app.enableShutdownHooks();
  await app.listen(settings.port);
  console.log(`Roundbook is listening on ${await app.getUrl()}`);
});
