import { Injectable } from "@nestjs/common";
import type { Caller } from "../../access/caller.ts";
import { sql } from "../../database/sql.ts";
import type { JournalBatch } from "./journal.ts";

@Injectable()
export class JournalRepository {
  async appendBatch(caller: Caller, importId: string, batch: JournalBatch): Promise<void> {
    await caller.db.execute(sql`
      INSERT INTO import_journal (import_id, batch_index, content)
      SELECT ${importId}, count(*), ${JSON.stringify(batch)} FROM import_journal WHERE import_id = ${importId}`);
  }

  async countBatches(caller: Caller, importId: string): Promise<number> {
    const { count } = await caller.db.queryRow<{ count: number }>(sql`
      SELECT count(*) FROM import_journal WHERE import_id = ${importId}`);
    return count;
  }

  /** Removes the batch from the journal and returns it. */
  async takeBatch(caller: Caller, importId: string, batchIndex: number): Promise<JournalBatch> {
    const { content } = await caller.db.queryRow<{ content: JournalBatch }>(sql`
      DELETE FROM import_journal WHERE import_id = ${importId} AND batch_index = ${batchIndex}
      RETURNING content`);
    return content;
  }
}
