export class Settings {
  readonly databaseUrl: string;
  readonly databasePoolSize: number;
  readonly port: number;
  readonly corsOrigins: string[];

  constructor(environment: NodeJS.ProcessEnv) {
    this.databaseUrl = readDatabaseUrl(environment);
    this.databasePoolSize = readInteger(environment, "DATABASE_POOL_SIZE", 10, 4, 1000);
    this.port = readInteger(environment, "PORT", 3000, 0, 65535);
    this.corsOrigins = readList(environment, "CORS_ORIGINS");
  }
}

function readDatabaseUrl({ DATABASE_URL }: NodeJS.ProcessEnv): string {
  if (!DATABASE_URL || !/^postgres(ql)?:\/\//.test(DATABASE_URL)) {
    throw new Error("Set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/DATABASE");
  }
  return DATABASE_URL;
}

function readInteger(
  environment: NodeJS.ProcessEnv,
  name: string,
  defaultValue: number,
  min: number,
  max: number,
): number {
  const value = Number(environment[name] || defaultValue);
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new Error(`${name} must be an integer from ${min} to ${max}, got "${environment[name]}"`);
  }
  return value;
}

function readList(environment: NodeJS.ProcessEnv, name: string): string[] {
  return (environment[name] ?? "").split(/[\s,]+/).filter(Boolean);
}
