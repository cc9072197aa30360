import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { preparedSql } from "../database/sql.ts";

@Injectable()
export class IdempotencyRepository {
  /** Returns false for a repeat. Waits while a concurrent request with this fingerprint is open. */
  async reserveRequest(caller: Caller, fingerprint: Buffer): Promise<boolean> {
    const rowCount = await caller.db.execute(preparedSql`
      INSERT INTO idempotent_request (user_id, fingerprint, created_at)
      VALUES (${caller.userId}, ${fingerprint}, ${caller.now})
      ON CONFLICT DO NOTHING`);
    return rowCount === 1;
  }

  async deleteRequest(caller: Caller, fingerprint: Buffer): Promise<void> {
    await caller.db.execute(preparedSql`
      DELETE FROM idempotent_request WHERE user_id = ${caller.userId} AND fingerprint = ${fingerprint}`);
  }

  saveResponse(caller: Caller, fingerprint: Buffer, encryptedResponse: Buffer): void {
    caller.db.enqueue(preparedSql`
      UPDATE idempotent_request SET encrypted_response = ${encryptedResponse}
      WHERE user_id = ${caller.userId} AND fingerprint = ${fingerprint}`);
  }

  async getResponse(caller: Caller, fingerprint: Buffer): Promise<Buffer> {
    const row = await caller.db.queryRow<{ encryptedResponse: Buffer }>(preparedSql`
      SELECT encrypted_response FROM idempotent_request
      WHERE user_id = ${caller.userId} AND fingerprint = ${fingerprint}`);
    return row.encryptedResponse;
  }
}
