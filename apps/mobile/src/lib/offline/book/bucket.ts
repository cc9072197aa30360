import type { CustomerDto } from "@roundbook/backend/customers/dto/customer.dto";
import type { BucketDto } from "@roundbook/backend/sync/dto/bucket.dto";
import { buildSearchText } from "@roundbook/domain/search";
import { deflateSync, inflateSync, strFromU8, strToU8 } from "fflate/browser";
import { computeOnce } from "./scheduling.ts";

export type BookCustomer = CustomerDto & { searchText: string };

type Details = Pick<BucketDto, "contacts" | "visits" | "workLogs">;

export type Lists = Omit<BucketDto, "index" | "digest" | "customers" | keyof Details>;

/** Its three parts are compressed separately, so that a screen decodes only what it reads. */
export type StoredBucket = {
  index: number;
  digest: number;
  /** Some of its customers were evicted. */
  isTrimmed: boolean;
  customers: string;
  details: string;
  lists: string;
};

function compressJson(value: unknown): string {
  return btoa(strFromU8(deflateSync(strToU8(JSON.stringify(value))), true));
}

function decompressJson<Value>(text: string): Value {
  return JSON.parse(strFromU8(inflateSync(strToU8(atob(text), true)))) as Value;
}

/** An immutable share of the book. It holds each of its customers and events whole. */
export class Bucket {
  readonly getCustomers = computeOnce(() => decompressJson<BookCustomer[]>(this.stored.customers));
  readonly getDetails = computeOnce(() => decompressJson<Details>(this.stored.details));
  readonly getLists = computeOnce(() => decompressJson<Lists>(this.stored.lists));

  constructor(readonly stored: StoredBucket) {}

  static fromDto(dto: BucketDto): Bucket {
    const { index, digest, customers, contacts, visits, workLogs, ...lists } = dto;
    const bookCustomers = customers.map((customer) => {
      const ownContacts = contacts.filter(({ customerId }) => customerId === customer.id);
      return { ...customer, searchText: buildSearchText(customer, ownContacts) };
    });
    return new Bucket({
      index,
      digest,
      isTrimmed: false,
      customers: compressJson(bookCustomers),
      details: compressJson({ contacts, visits, workLogs }),
      lists: compressJson(lists),
    });
  }

  /** In characters, which are all ASCII and therefore also bytes. */
  get size(): number {
    const { customers, details, lists } = this.stored;
    return customers.length + details.length + lists.length;
  }

  /** A copy without these customers, their contacts and their visits. */
  omitCustomers(customerIds: ReadonlySet<string>): Bucket {
    const customers = this.getCustomers().filter(({ id }) => !customerIds.has(id));
    if (customers.length === this.getCustomers().length) return this;
    const { contacts, visits, workLogs } = this.getDetails();
    const isKept = ({ customerId }: { customerId: string }): boolean =>
      !customerIds.has(customerId);
    const details = { contacts: contacts.filter(isKept), visits: visits.filter(isKept), workLogs };
    return new Bucket({
      ...this.stored,
      isTrimmed: true,
      customers: compressJson(customers),
      details: compressJson(details),
    });
  }
}
