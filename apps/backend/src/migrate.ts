import { runCommand } from "./common/run-command.ts";
import { applyMigrations } from "./database/migrations.ts";
import { Settings } from "./settings.ts";

await runCommand(async () => {
  const applied = await applyMigrations(new Settings(process.env).databaseUrl);
  console.log(applied.length > 0 ? `Applied ${applied.join(", ")}` : "The database is up to date");
});
