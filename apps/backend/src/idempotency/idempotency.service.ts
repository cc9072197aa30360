import { createCipheriv, createDecipheriv, hash } from "node:crypto";
import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { FailedAttemptError } from "../access/failed-attempt.ts";
import { IdempotencyRepository } from "./idempotency.repository.ts";

const CIPHER = "aes-128-ctr";

export type IdempotentRequest = { key: string | undefined; content: unknown };

@Injectable()
export class IdempotencyService {
  constructor(private readonly repository: IdempotencyRepository) {}

  /** Runs `write` unless this user already sent the same key and content; then replays its result. */
  async runOnce<Result>(
    caller: Caller,
    request: IdempotentRequest,
    write: () => Promise<Result>,
  ): Promise<Result> {
    if (!request.key) return write();

    // A response can hold a secret, such as a calendar address. It is stored encrypted under a key
    // that only a repeat of the same request can derive.
    const digest = hash("sha512", JSON.stringify(request), "buffer");
    const fingerprint = digest.subarray(0, 32);
    const cipherKey = digest.subarray(32, 48);
    const iv = hash("sha256", caller.userId + digest.toString("hex", 48), "buffer").subarray(0, 16);

    if (!(await this.repository.reserveRequest(caller, fingerprint))) {
      const stored = await this.repository.getResponse(caller, fingerprint);
      const json = createDecipheriv(CIPHER, cipherKey, iv).update(stored).toString();
      return (JSON.parse(json) as { result: Result }).result;
    }
    const result = await write().catch(async (error: unknown) => {
      // Any other error removes the reservation by rolling the transaction back.
      if (error instanceof FailedAttemptError)
        await this.repository.deleteRequest(caller, fingerprint);
      throw error;
    });
    const encrypted = createCipheriv(CIPHER, cipherKey, iv).update(JSON.stringify({ result }));
    this.repository.saveResponse(caller, fingerprint, encrypted);
    return result;
  }
}
