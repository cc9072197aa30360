import { Injectable } from "@nestjs/common";
import { type MatchField, MAX_MATCH_COUNT } from "@roundbook/domain/duplicates";
import type { Caller, Tenant } from "../access/caller.ts";
import { buildCustomerEditability, buildCustomerVisibility } from "../access/visibility.ts";
import type { PageRequest } from "../common/paging.ts";
import { buildCustomerColumns } from "../customers/customer-sql.ts";
import type { CustomerDto } from "../customers/dto/customer.dto.ts";
import { joinConditions, preparedSql, rawSql, sql, Sql } from "../database/sql.ts";
import type { CustomerMatchDto, MatchQueryDto } from "./dto/duplicate.dto.ts";

export type PairRow = {
  olderId: string;
  newerId: string;
  createdAt: string;
  matchedFields: MatchField[];
};

/** Completes a match on `key`: a phone key holds only the last digits of the number. */
function buildPhoneCheck(key: string, phone: Sql, otherPhone: Sql): Sql {
  return sql`(${rawSql(key)} NOT LIKE 'phone:%' OR is_same_phone(${phone}, ${otherPhone}))`;
}

/** LIMIT 1 in a lateral subquery keeps it a primary-key lookup for each match key. */
@Injectable()
export class DuplicatesRepository {
  listMatches(
    caller: Caller,
    { name, phone, taxId, excludedId }: MatchQueryDto,
  ): Promise<CustomerMatchDto[]> {
    return caller.db.queryRows(sql`
      SELECT detail.*, matched.matched_fields FROM (
        SELECT found.id, min(typed.rank) AS best_rank,
          array_agg(split_part(typed.match_key, ':', 1) ORDER BY typed.rank) AS matched_fields
        FROM unnest(build_match_keys(${name}, ${phone}, ${taxId})) WITH ORDINALITY typed(match_key, rank),
        LATERAL (
          SELECT c.id FROM customer_match_key k,
            LATERAL (SELECT id, owner_id, phone FROM customer WHERE id = k.customer_id LIMIT 1) c
          WHERE k.match_key = typed.match_key AND k.customer_id IS DISTINCT FROM ${excludedId}
            AND ${buildCustomerVisibility(caller, "c")}
            AND ${buildPhoneCheck("k.match_key", sql`c.phone`, sql`${phone}`)}
          OFFSET 0) found
        GROUP BY found.id ORDER BY count(*) DESC, best_rank, found.id LIMIT ${MAX_MATCH_COUNT}
      ) matched,
      LATERAL (SELECT ${buildCustomerColumns(caller, "c")} FROM customer c WHERE c.id = matched.id LIMIT 1) detail
      ORDER BY cardinality(matched_fields) DESC, best_rank, matched.id`);
  }

  /** Pairs each customer, newest first, with its oldest match. The caller may edit both. */
  listPairs(caller: Caller, { after, fetchCount }: PageRequest): Promise<PairRow[]> {
    const condition = joinConditions([
      sql`is_repeat`,
      after && sql`(created_at, customer_id) < (${after[0]}, ${after[1]})`,
    ]);
    return caller.db.queryRows(sql`
      SELECT older.id AS older_id, newer.id AS newer_id, repeated.created_at, ARRAY(
        SELECT split_part(shared_key, ':', 1)
        FROM unnest(build_match_keys(newer.name, newer.phone, newer.tax_id)) shared_key
        WHERE shared_key = ANY(build_match_keys(older.name, older.phone, older.tax_id))
          AND ${buildPhoneCheck("shared_key", sql`newer.phone`, sql`older.phone`)}) AS matched_fields
      FROM (
        SELECT created_at, customer_id, array_agg(match_key) AS match_keys
        FROM customer_match_key WHERE ${condition}
        GROUP BY created_at, customer_id ORDER BY created_at DESC, customer_id DESC
      ) repeated,
      LATERAL (
        SELECT * FROM customer c
        WHERE c.id = repeated.customer_id AND ${buildCustomerEditability(caller, "c")} IS TRUE LIMIT 1
      ) newer,
      LATERAL (
        SELECT candidate.* FROM unnest(repeated.match_keys) repeated_key, LATERAL (
          SELECT c.* FROM customer_match_key k,
            LATERAL (SELECT * FROM customer WHERE id = k.customer_id LIMIT 1) c
          WHERE k.match_key = repeated_key
            AND (k.created_at, k.customer_id) < (newer.created_at, newer.id)
            AND ${buildCustomerEditability(caller, "c")}
            AND ${buildPhoneCheck("k.match_key", sql`newer.phone`, sql`c.phone`)}
            AND (SELECT true FROM distinct_customer_pair WHERE lower_customer_id = least(c.id, newer.id)
              AND higher_customer_id = greatest(c.id, newer.id)) IS NULL
          ORDER BY k.created_at, k.customer_id LIMIT 1) candidate
        ORDER BY candidate.created_at, candidate.id LIMIT 1
      ) older
      ORDER BY repeated.created_at DESC, repeated.customer_id DESC LIMIT ${fetchCount}`);
  }

  listCustomers(caller: Caller, ids: string[]): Promise<CustomerDto[]> {
    return caller.db.queryRows(sql`
      SELECT ${buildCustomerColumns(caller, "c")} FROM customer c WHERE c.id = ANY(${ids}::uuid[])`);
  }

  async insertDistinctPair(caller: Caller, customerIds: string[]): Promise<void> {
    const [lowerId, higherId] = customerIds.toSorted();
    await caller.db.execute(preparedSql`
      INSERT INTO distinct_customer_pair (lower_customer_id, higher_customer_id)
      VALUES (${lowerId}, ${higherId}) ON CONFLICT DO NOTHING`);
  }

  async deleteDistinctPair(caller: Caller, customerIds: string[]): Promise<void> {
    const [lowerId, higherId] = customerIds.toSorted();
    await caller.db.execute(preparedSql`
      DELETE FROM distinct_customer_pair
      WHERE lower_customer_id = ${lowerId} AND higher_customer_id = ${higherId}`);
  }

  /** Reads every match key of the company, which can take longer than a request may. */
  async correctRepeatFlags(tenant: Tenant): Promise<void> {
    await tenant.db.extendStatementTimeout();
    await tenant.db.execute(sql`
      WITH incorrect AS MATERIALIZED (
        SELECT * FROM (
          SELECT match_key, created_at, customer_id, is_repeat,
            row_number() OVER (PARTITION BY match_key ORDER BY created_at, customer_id)
          FROM customer_match_key) ranked
        WHERE is_repeat <> (row_number > 1)
      )
      UPDATE customer_match_key k SET is_repeat = NOT incorrect.is_repeat FROM incorrect
      WHERE (k.match_key, k.created_at, k.customer_id)
        = (incorrect.match_key, incorrect.created_at, incorrect.customer_id)`);
  }
}
