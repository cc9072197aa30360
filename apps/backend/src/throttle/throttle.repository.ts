import { Injectable } from "@nestjs/common";
import type { Tenant } from "../access/caller.ts";
import { acquireAdvisoryLock } from "../database/advisory-lock.ts";
import { preparedSql } from "../database/sql.ts";

/** An unknown company code has no tenant. */
export type ThrottleScope = Pick<Tenant, "db" | "now">;

export type ThrottleKey = { subjectHash: string; address: string };

/** Unexpired failures: of the subject from the address, of the subject, and from the address. */
export type FailureCounts = { pairCount: number; subjectCount: number; addressCount: number };

@Injectable()
export class ThrottleRepository {
  async lockSubject({ db }: ThrottleScope, { subjectHash }: ThrottleKey): Promise<void> {
    await acquireAdvisoryLock(db, subjectHash);
  }

  async lockAddress({ db }: ThrottleScope, { address }: ThrottleKey): Promise<void> {
    await db.execute(preparedSql`
      SELECT pg_advisory_xact_lock(hashtextextended(get_client_network(${address})::text, 0))`);
  }

  countFailures({ db, now }: ThrottleScope, key: ThrottleKey): Promise<FailureCounts> {
    return db.queryRow(preparedSql`
      SELECT coalesce(sum(failure_count) FILTER (WHERE is_subject AND is_address), 0) AS pair_count,
        coalesce(sum(failure_count) FILTER (WHERE is_subject), 0) AS subject_count,
        coalesce(sum(failure_count) FILTER (WHERE is_address), 0) AS address_count
      FROM (
        SELECT failure_count, subject_hash = ${key.subjectHash} AS is_subject,
          network = get_client_network(${key.address}) AS is_address
        FROM sign_in_throttle WHERE expires_at > ${now}
      ) failure WHERE is_subject OR is_address`);
  }

  async addFailure({ db, now }: ThrottleScope, key: ThrottleKey, expiresAt: Date): Promise<void> {
    await db.execute(preparedSql`
      INSERT INTO sign_in_throttle AS stored (subject_hash, network, failure_count, expires_at)
      VALUES (${key.subjectHash}, get_client_network(${key.address}), 1, ${expiresAt})
      ON CONFLICT (subject_hash, network) DO UPDATE SET expires_at = excluded.expires_at,
        failure_count = CASE WHEN stored.expires_at > ${now} THEN stored.failure_count + 1 ELSE 1 END`);
  }

  async deleteFailures({ db }: ThrottleScope, key: ThrottleKey): Promise<void> {
    await db.execute(preparedSql`
      DELETE FROM sign_in_throttle
      WHERE subject_hash = ${key.subjectHash} AND network = get_client_network(${key.address})`);
  }

  async deleteSubjects({ db }: ThrottleScope, subjectHashes: string[]): Promise<void> {
    await db.execute(preparedSql`
      DELETE FROM sign_in_throttle WHERE subject_hash = ANY(${subjectHashes})`);
  }
}
