// A server process whose schedules all fire once, at the time in its first argument.
import { NestFactory } from "@nestjs/core";
import { SchedulerRegistry } from "@nestjs/schedule";
import { AppModule } from "../../../apps/backend/src/app.module.ts";
import { Settings } from "../../../apps/backend/src/settings.ts";

const clock = { getTime: () => new Date(process.argv[2]) };
const app = await NestFactory.createApplicationContext(
  AppModule.register(new Settings(process.env), clock),
  { logger: ["error"] },
);
for (const job of app.get(SchedulerRegistry).getCronJobs().values()) {
  job.waitForCompletion = true;
  await job.fireOnTick();
}
await app.close();
