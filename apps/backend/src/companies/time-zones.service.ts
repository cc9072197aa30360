import { Injectable } from "@nestjs/common";
import type { Tenant } from "../access/caller.ts";
import { InvalidFieldsError } from "../common/api-error.ts";
import { CompaniesRepository } from "./companies.repository.ts";

const CANONICAL_TIME_ZONES = new Set(Intl.supportedValuesOf("timeZone"));

/** Intl also accepts names that it does not list, such as Asia/Kolkata and UTC. */
function isKnownToIntl(timeZone: string): boolean {
  if (CANONICAL_TIME_ZONES.has(timeZone)) return true;
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** The time zones that both PostgreSQL and Intl know: figures are computed with both. */
@Injectable()
export class TimeZonesService {
  // PostgreSQL reads every zone file for each query of pg_timezone_names.
  private timeZones?: string[];

  constructor(private readonly repository: CompaniesRepository) {}

  async listTimeZones(tenant: Tenant): Promise<string[]> {
    this.timeZones ??= (await this.repository.listTimeZones(tenant)).filter(isKnownToIntl);
    return this.timeZones;
  }

  /** Returns the name in its standard letter case. */
  async requireTimeZone(tenant: Tenant, name: string): Promise<string> {
    const timeZones = await this.listTimeZones(tenant);
    const timeZone = timeZones.find((candidate) => candidate.toLowerCase() === name.toLowerCase());
    if (!timeZone) {
      throw new InvalidFieldsError({
        timeZone: "Time zone must be a known name, such as Europe/Berlin or UTC",
      });
    }
    return timeZone;
  }
}
