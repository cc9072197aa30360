import { config as loadEnvFile } from "dotenv";

/** Runs an entry point with `.env` loaded. A failure prints one line and exits with status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  loadEnvFile({ quiet: true });
  try {
    await command();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}
