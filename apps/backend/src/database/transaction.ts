import type { PoolClient, QueryArrayResult } from "pg";
import type { Sql } from "./sql.ts";

const statementNamesByText = new Map<string, string>();

function getStatementName(text: string): string {
  const name = statementNamesByText.get(text) ?? `statement_${statementNamesByText.size}`;
  statementNamesByText.set(text, name);
  return name;
}

/** Builds row objects whose keys are the camelCase column names. */
export function mapRows<Row>({ fields, rows }: QueryArrayResult<unknown[]>): Row[] {
  const keys = fields.map(({ name }) =>
    name.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase()),
  );
  return rows.map((values) => {
    const row: Record<string, unknown> = {};
    keys.forEach((key, index) => (row[key] = values[index]));
    return row as Row;
  });
}

/** An open transaction on one connection. Await each statement before sending the next. */
export class Transaction {
  readonly commitCallbacks: (() => void)[] = [];
  private firstError: Error | undefined;

  constructor(readonly client: PoolClient) {}

  async queryRows<Row>(statement: Sql): Promise<Row[]> {
    return mapRows<Row>(await this.sendStatement(statement));
  }

  async queryOptionalRow<Row>(statement: Sql): Promise<Row | undefined> {
    const [row] = await this.queryRows<Row>(statement);
    return row;
  }

  async queryRow<Row>(statement: Sql): Promise<Row> {
    const row = await this.queryOptionalRow<Row>(statement);
    if (!row) throw new Error(`Expected one row, got none from: ${statement.render([])}`);
    return row;
  }

  /** Returns the first column of every row. */
  async queryColumn<Value>(statement: Sql): Promise<Value[]> {
    const { rows } = await this.sendStatement(statement);
    return rows.map(([value]) => value as Value);
  }

  /** Returns the number of affected rows. */
  async execute(statement: Sql): Promise<number> {
    const { rowCount } = await this.sendStatement(statement);
    return rowCount ?? 0;
  }

  /**
   * Sends a statement whose result nobody reads, without waiting for it. It still runs before every
   * later statement, and its error is thrown by the next awaited one or by the commit.
   */
  enqueue(statement: Sql): void {
    this.sendStatement(statement).catch(() => undefined);
  }

  async commit(): Promise<void> {
    // COMMIT of a transaction in which a statement failed rolls back without an error.
    const { command } = await this.client.query("COMMIT");
    if (command === "COMMIT") return;
    throw this.firstError ?? new Error("Transaction rolled back: a statement error was caught");
  }

  /** Runs `callback` after a successful commit, and never after a rollback. */
  onCommit(callback: () => void): void {
    this.commitCallbacks.push(callback);
  }

  private sendStatement(statement: Sql): Promise<QueryArrayResult<unknown[]>> {
    const values: unknown[] = [];
    const text = statement.render(values);
    const name = statement.isPrepared ? getStatementName(text) : undefined;
    return this.client
      .query<unknown[]>({ text, values, name, rowMode: "array" })
      .catch((error: Error) => {
        // After one statement has failed, PostgreSQL refuses the rest without naming the cause.
        throw (this.firstError ??= error);
      });
  }
}
