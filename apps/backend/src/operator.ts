import { NestFactory } from "@nestjs/core";
import { runCommand } from "./common/run-command.ts";
import { assertDatabaseReady } from "./database/readiness.ts";
import { parseCommandLine } from "./operator/command-line.ts";
import { COMMANDS } from "./operator/commands.ts";
import { OperatorModule } from "./operator/operator.module.ts";
import { OperatorService } from "./operator/operator.service.ts";
import { Settings } from "./settings.ts";

await runCommand(async () => {
  const { command, options } = parseCommandLine(COMMANDS, process.argv.slice(2));
  const settings = new Settings(process.env);
  await assertDatabaseReady(settings.databaseUrl);

  const app = await NestFactory.createApplicationContext(OperatorModule.register(settings), {
    logger: false,
    abortOnError: false,
  });
  console.log(await command.run(app.get(OperatorService), options));
  await app.close();
});
