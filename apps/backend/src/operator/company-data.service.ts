import { createWriteStream } from "node:fs";
import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { Injectable } from "@nestjs/common";
import { AuditService } from "../audit/audit.service.ts";
import { CompaniesService } from "../companies/companies.service.ts";
import { DatabaseService } from "../database/database.service.ts";
import { runOnDirectConnection } from "../database/direct-connection.ts";
import { Settings } from "../settings.ts";
import { findDeletableTables } from "./deletion-order.ts";
import { TenantTablesRepository } from "./tenant-tables.repository.ts";

const CREDENTIAL_COLUMN = /(^|_)(hash|hashes|secret|token|encrypted|fingerprint)(_|$)/;

@Injectable()
export class CompanyDataService {
  constructor(
    private readonly settings: Settings,
    private readonly database: DatabaseService,
    private readonly companies: CompaniesService,
    private readonly audit: AuditService,
  ) {}

  /** Writes one JSON Lines file per table, without credentials. `outputDirectory` must be new. */
  async exportCompany(companyId: string, outputDirectory: string): Promise<void> {
    await mkdir(outputDirectory, { mode: 0o700 });
    await this.database.runAsTenant(companyId, (tenant) =>
      this.audit.recordEntry(tenant, {
        category: "export",
        description: "The operator exported all company data",
      }),
    );
    await this.runAsOwner(companyId, async (repository) => {
      await repository.beginSnapshot();
      for (const table of await repository.listTables()) {
        const columns = table.columns.filter(({ name }) => !CREDENTIAL_COLUMN.test(name));
        await pipeline(
          repository.readJsonLines({ ...table, columns }),
          createWriteStream(join(outputDirectory, `${table.name}.jsonl`)),
        );
      }
    });
  }

  /** The company row goes last, so an interrupted erasure can be run again. */
  eraseCompany(companyId: string): Promise<void> {
    return this.runAsOwner(companyId, async (repository) => {
      if (!(await repository.isTableOwner())) {
        throw new Error(
          "To erase a company, DATABASE_URL must name the role that ran the migrations",
        );
      }
      await this.companies.setSubscription(companyId, "expired");
      const tables = await repository.listTables();
      for (;;) {
        // Checked on every pass, because a delete trigger can write to a table already emptied.
        const deletableTables = findDeletableTables(await repository.filterNonEmptyTables(tables));
        if (deletableTables.length === 0) return;
        await repository.deleteRows(deletableTables);
        // Otherwise a foreign key with no index would scan every dead child row for each parent row.
        await repository.vacuumTables(deletableTables);
      }
    });
  }

  private runAsOwner(
    companyId: string,
    work: (repository: TenantTablesRepository) => Promise<void>,
  ): Promise<void> {
    return runOnDirectConnection(this.settings.databaseUrl, async (client) =>
      work(await TenantTablesRepository.openCompany(client, companyId)),
    );
  }
}
