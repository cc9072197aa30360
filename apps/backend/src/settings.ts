import { isIP } from "node:net";

const LOG_LEVELS = ["debug", "info", "warn", "error", "silent"];

/** The environment variables, validated. docs/operations.md describes each. */
export class Settings {
  readonly databaseUrl: string;
  readonly databasePoolSize: number;
  /** An empty string listens on every interface. */
  readonly listenAddress: string;
  readonly port: number;
  readonly corsOrigins: string[];
  readonly trustedProxies: string[];
  readonly logLevel: string;

  constructor(environment: NodeJS.ProcessEnv) {
    const readValue = (name: string, format: Format): string | undefined => {
      const value = environment[name]?.trim();
      return value ? requireFormat(name, value, format) : undefined;
    };
    const readList = (name: string, format: Format): string[] =>
      (environment[name]?.match(/[^\s,]+/g) ?? []).map((item) => requireFormat(name, item, format));

    this.databaseUrl = readDatabaseUrl(environment);
    this.databasePoolSize = Number(
      readValue("DATABASE_POOL_SIZE", buildIntegerFormat(4, 1000)) ?? 10,
    );
    this.listenAddress = readValue("LISTEN_ADDRESS", ADDRESS_FORMAT) ?? "";
    this.port = Number(readValue("PORT", buildIntegerFormat(0, 65535)) ?? 3000);
    this.corsOrigins = readList("CORS_ORIGINS", ORIGIN_FORMAT);
    this.trustedProxies = readList("TRUSTED_PROXIES", SUBNET_FORMAT);
    this.logLevel = readValue("LOG_LEVEL", LOG_LEVEL_FORMAT) ?? "info";
  }
}

type Format = { description: string; isValid: (value: string) => boolean };

const ADDRESS_FORMAT: Format = {
  description: "an IP address",
  isValid: (value) => isIP(value) !== 0,
};

const SUBNET_FORMAT: Format = {
  description: "IP addresses or CIDR ranges such as 10.0.0.0/8",
  isValid: (value) => {
    const [, address = "", prefixLength = "1"] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(value) ?? [];
    const version = isIP(address);
    return version !== 0 && Number(prefixLength) <= (version === 4 ? 32 : 128);
  },
};

const ORIGIN_FORMAT: Format = {
  description: "origins such as https://intranet.example",
  isValid: (value) => URL.canParse(value) && new URL(value).origin === value,
};

const LOG_LEVEL_FORMAT: Format = {
  description: `one of ${LOG_LEVELS.join(", ")}`,
  isValid: (value) => LOG_LEVELS.includes(value),
};

function buildIntegerFormat(min: number, max: number): Format {
  return {
    description: `an integer from ${min} to ${max}`,
    isValid: (value) => /^\d+$/.test(value) && Number(value) >= min && Number(value) <= max,
  };
}

function requireFormat(name: string, value: string, format: Format): string {
  if (!format.isValid(value))
    throw new Error(`${name} must be ${format.description}, got "${value}"`);
  return value;
}

// The error omits the value, which can hold a password.
function readDatabaseUrl({ DATABASE_URL }: NodeJS.ProcessEnv): string {
  if (!DATABASE_URL || !/^postgres(ql)?:\/\//.test(DATABASE_URL)) {
    throw new Error("Set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/DATABASE");
  }
  return DATABASE_URL;
}
