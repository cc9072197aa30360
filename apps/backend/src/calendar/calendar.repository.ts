import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { preparedSql } from "../database/sql.ts";
import type { Transaction } from "../database/transaction.ts";
import type { CalendarAddressDto } from "./dto/calendar-address.dto.ts";

type FeedOwner = { companyId: string; userId: string };

@Injectable()
export class CalendarRepository {
  findFeedOwner(db: Transaction, secretHash: string): Promise<FeedOwner | undefined> {
    return db.queryOptionalRow(preparedSql`
      SELECT company_id, user_id FROM find_calendar_feed(${secretHash})`);
  }

  getAddress(caller: Caller): Promise<CalendarAddressDto> {
    return caller.db.queryRow(preparedSql`
      SELECT (SELECT created_at FROM calendar_feed WHERE user_id = ${caller.userId})`);
  }

  async upsertFeed(caller: Caller, secretHash: string): Promise<void> {
    await caller.db.execute(preparedSql`
      INSERT INTO calendar_feed (user_id, secret_hash, created_at)
      VALUES (${caller.userId}, ${secretHash}, ${caller.now})
      ON CONFLICT (company_id, user_id)
      DO UPDATE SET secret_hash = excluded.secret_hash, created_at = excluded.created_at`);
  }

  /** Returns false when the caller had no address. */
  async deleteFeed(caller: Caller): Promise<boolean> {
    const rowCount = await caller.db.execute(preparedSql`
      DELETE FROM calendar_feed WHERE user_id = ${caller.userId}`);
    return rowCount === 1;
  }
}
