import { Injectable } from "@nestjs/common";
import type { Caller, Tenant } from "../access/caller.ts";
import { preparedSql, sql } from "../database/sql.ts";

@Injectable()
export class TwoStepRepository {
  async findSecret(caller: Caller): Promise<string | undefined> {
    const [secret] = await caller.db.queryColumn<string>(preparedSql`
      SELECT totp_secret FROM authenticator WHERE user_id = ${caller.userId}`);
    return secret;
  }

  async upsertAuthenticator(caller: Caller, secret: string, counter: number): Promise<void> {
    await caller.db.execute(sql`
      INSERT INTO authenticator (user_id, totp_secret, last_counter)
      VALUES (${caller.userId}, ${secret}, ${counter})
      ON CONFLICT (company_id, user_id) DO UPDATE
      SET totp_secret = excluded.totp_secret, last_counter = excluded.last_counter`);
  }

  /** Returns false when a code of this or a later time step has been accepted before. */
  async advanceCounter(caller: Caller, counter: number): Promise<boolean> {
    const rowCount = await caller.db.execute(preparedSql`
      UPDATE authenticator SET last_counter = ${counter}
      WHERE user_id = ${caller.userId} AND last_counter < ${counter}`);
    return rowCount > 0;
  }

  /** Returns false when the user has no such unused code. */
  async consumeRecoveryCode(caller: Caller, codeHash: string): Promise<boolean> {
    const rowCount = await caller.db.execute(sql`
      UPDATE authenticator SET recovery_code_hashes = array_remove(recovery_code_hashes, ${codeHash})
      WHERE user_id = ${caller.userId} AND ${codeHash} = ANY(recovery_code_hashes)`);
    return rowCount > 0;
  }

  /** Returns false when two-step sign-in is off. */
  async updateRecoveryCodes(caller: Caller, codeHashes: string[]): Promise<boolean> {
    const rowCount = await caller.db.execute(sql`
      UPDATE authenticator SET recovery_code_hashes = ${codeHashes} WHERE user_id = ${caller.userId}`);
    return rowCount > 0;
  }

  async deleteAuthenticator(tenant: Tenant, userId: string): Promise<boolean> {
    return (await tenant.db.execute(sql`DELETE FROM authenticator WHERE user_id = ${userId}`)) > 0;
  }
}
