import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import type { PageRequest } from "../common/paging.ts";
import { buildAssignments, joinConditions, preparedSql, sql } from "../database/sql.ts";
import type { ContactDto } from "./dto/contact.dto.ts";
import type { UpdateContactDto } from "./dto/save-contact.dto.ts";

export const CONTACT_COLUMNS = sql`id, customer_id, name, title, phone, email, updated_at`;

export type NewContact = Omit<ContactDto, "updatedAt">;

export type StoredContact = ContactDto & {
  createdBy: string;
  createdAt: string;
  deletedAt: string | null;
};

@Injectable()
export class ContactsRepository {
  listContacts(
    caller: Caller,
    customerId: string,
    { after, fetchCount }: PageRequest,
  ): Promise<ContactDto[]> {
    const condition = joinConditions([
      sql`customer_id = ${customerId} AND deleted_at IS NULL`,
      after && sql`(name, id) > (${after[0]}, ${after[1]})`,
    ]);
    return caller.db.queryRows(preparedSql`
      SELECT ${CONTACT_COLUMNS} FROM contact WHERE ${condition} ORDER BY name, id LIMIT ${fetchCount}`);
  }

  findContact(caller: Caller, id: string): Promise<StoredContact | undefined> {
    return caller.db.queryOptionalRow(preparedSql`
      SELECT ${CONTACT_COLUMNS}, created_by, created_at, deleted_at FROM contact WHERE id = ${id}`);
  }

  async countContacts(caller: Caller, customerId: string): Promise<number> {
    const { count } = await caller.db.queryRow<{ count: number }>(preparedSql`
      SELECT count(*) FROM contact WHERE customer_id = ${customerId} AND deleted_at IS NULL`);
    return count;
  }

  /** Returns undefined when the id exists. */
  insertContact(caller: Caller, contact: NewContact): Promise<ContactDto | undefined> {
    return caller.db.queryOptionalRow(preparedSql`
      INSERT INTO contact (id, customer_id, name, title, phone, email, created_by, created_at)
      VALUES (${contact.id}, ${contact.customerId}, ${contact.name}, ${contact.title}, ${contact.phone},
        ${contact.email}, ${caller.userId}, ${caller.now})
      ON CONFLICT (company_id, id) DO NOTHING
      RETURNING ${CONTACT_COLUMNS}`);
  }

  updateContact(
    caller: Caller,
    id: string,
    { name, title, phone, email }: UpdateContactDto,
  ): Promise<ContactDto> {
    return caller.db.queryRow(sql`
      UPDATE contact SET ${buildAssignments({ name, title, phone, email })} WHERE id = ${id}
      RETURNING ${CONTACT_COLUMNS}`);
  }

  async markDeleted(caller: Caller, id: string): Promise<void> {
    await caller.db.execute(
      preparedSql`UPDATE contact SET deleted_at = ${caller.now} WHERE id = ${id}`,
    );
  }
}
