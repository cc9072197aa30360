import { Injectable } from "@nestjs/common";
import type { Caller } from "../../access/caller.ts";
import { streamRows } from "../../database/cursor.ts";
import { sql } from "../../database/sql.ts";
import type { ImportProblemDto } from "../dto/import.dto.ts";
import type { Problem } from "../planning/tally.ts";
import { buildBulkInsert } from "../records/bulk-sql.ts";

const MAX_LISTED_PROBLEMS = 1000;

@Injectable()
export class ProblemsRepository {
  async insertProblems(caller: Caller, importId: string, problems: Problem[]): Promise<void> {
    if (problems.length === 0) return;
    const columnTypes = { rowNumber: "integer", message: "text", cells: "json" };
    await caller.db.execute(buildBulkInsert("import_problem", columnTypes, problems, { importId }));
  }

  listFirstProblems(caller: Caller, importId: string): Promise<ImportProblemDto[]> {
    return caller.db.queryRows(sql`
      SELECT row_number AS row, message FROM import_problem
      WHERE import_id = ${importId} AND message IS NOT NULL
      ORDER BY row_number LIMIT ${MAX_LISTED_PROBLEMS}`);
  }

  /** Starts with the file's header. */
  streamProblems(caller: Caller, importId: string): AsyncGenerator<Problem[]> {
    return streamRows(
      caller.db,
      sql`SELECT row_number, message, cells FROM import_problem
        WHERE import_id = ${importId} ORDER BY row_number`,
    );
  }
}
