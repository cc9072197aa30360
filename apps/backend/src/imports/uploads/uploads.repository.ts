import { Injectable } from "@nestjs/common";
import type { Caller, Tenant } from "../../access/caller.ts";
import { sql } from "../../database/sql.ts";

// pg receives bytea as hexadecimal text, and decoding 50 MB at once would block the event loop.
const CHUNK_BYTES = 1024 * 1024;

@Injectable()
export class UploadsRepository {
  /** A user has one upload at a time. */
  async replaceUpload(caller: Caller, id: string, content: Buffer): Promise<void> {
    await caller.db.execute(sql`DELETE FROM import_upload WHERE user_id = ${caller.userId}`);
    for (let index = 0; index * CHUNK_BYTES <= content.length; index++) {
      const chunk = content.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
      await caller.db.execute(sql`
        INSERT INTO import_upload (user_id, id, created_at, chunk_index, content)
        VALUES (${caller.userId}, ${id}, ${caller.now}, ${index}, ${chunk})`);
    }
  }

  /** The last chunk is the one that is not full. Returns undefined when any chunk is gone. */
  async findContent(caller: Caller, id: string): Promise<Buffer | undefined> {
    const chunks: Buffer[] = [];
    for (;;) {
      const [chunk] = await caller.db.queryColumn<Buffer>(sql`
        SELECT content FROM import_upload
        WHERE user_id = ${caller.userId} AND id = ${id} AND chunk_index = ${chunks.length}`);
      if (!chunk) return undefined;
      chunks.push(chunk);
      if (chunk.length < CHUNK_BYTES) return Buffer.concat(chunks);
    }
  }

  async deleteUploads(tenant: Tenant, createdBefore: Date): Promise<void> {
    await tenant.db.execute(sql`DELETE FROM import_upload WHERE created_at < ${createdBefore}`);
  }
}
