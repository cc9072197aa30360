import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { preparedSql } from "../database/sql.ts";

export type Profile = {
  account: string;
  passwordHash: string;
  companyCode: string;
  requiresTwoStep: boolean;
};

@Injectable()
export class ProfileRepository {
  lockProfile(caller: Caller): Promise<Profile> {
    return caller.db.queryRow(preparedSql`
      SELECT u.account, u.password_hash, c.code AS company_code, c.requires_two_step
      FROM app_user u JOIN company c ON c.id = u.company_id
      WHERE u.id = ${caller.userId} FOR NO KEY UPDATE OF u`);
  }
}
