import type { ImportField } from "@roundbook/domain/import-fields";
import type { TransferKind } from "@roundbook/domain/transfer";

/**
 * One string for each column that can feed the field, in the order of joining. A string lists that
 * column's possible headers, best first.
 */
type Aliases = Partial<Record<ImportField, string[]>>;

/** A header may start with one of these: "Deal - Value" is "value" in a file of opportunities. */
export const RECORD_NOUNS: Record<TransferKind, string[]> = {
  users: ["user", "employee"],
  customers: [
    "customer",
    "company",
    "account",
    "organization",
    "organisation",
    "client",
    "business",
  ],
  contacts: ["contact", "person"],
  opportunities: ["opportunity", "deal", "potential"],
  visits: ["visit", "activity", "meeting", "event", "call"],
};

const ID = ["roundbook id, record id, id, external id, source id"];
const OWNER = [
  "owner account, owner email, owner, owner name, salesperson, sales rep, sales, rep, assigned to, account manager, responsible, owner id",
];
const PERSON_NAME = [
  "first name, given name, forename, full name, display name, name, contact, contact person, person",
  "middle name",
  "last name, surname, family name",
];
const PHONE = [
  "phone, phone number, phone no, telephone, telephone number, tel, main phone",
  "phone work, work phone, business phone, office phone",
  "mobile, mobile phone, mobile phone number, mobile number, phone mobile, cell, cell phone",
  "phone home, home phone",
  "phone other, other phone",
];
const TAX_ID = "tax id, tax number, tax no, vat, vat number, vat no, vat id, tin, ein, abn, gstin";

const CUSTOMER_LINK: Aliases = {
  customerId: [
    "roundbook customer id, customer id, account id, account name id, company id, organization id, organisation id, client id, primary associated company id, associated company id, associated company ids",
  ],
  customerName: [
    "customer name, customer, account name, company name, company, associated company, organization name, organization, organisation name, organisation, client name, client, account, related to",
  ],
  customerTaxId: [`customer tax id, company tax id, ${TAX_ID}`],
};

export const HEADER_ALIASES: Record<TransferKind, Aliases> = {
  users: {
    id: ID,
    account: ["account, username, login, email, email address"],
    name: PERSON_NAME,
    role: ["role"],
    manager: ["manager account, manager email, manager, reports to, reporting to, manager id"],
    active: ["active, is active, status"],
  },
  customers: {
    id: ID,
    name: [
      "customer name, company name, account name, organization name, company, organization, organisation, name, customer, client, account, business, firm",
    ],
    phone: PHONE,
    address: [
      "billing street, street, street address, address line 1, address 1, billing address line 1, address, billing address, full address, headquarters location, headquarters, location",
      "street address 2, address line 2, address 2, billing address line 2",
      "billing city, city, town",
      "billing state, billing state province, state, state region, state province, province, county",
      "billing postal code, billing zip postal code, billing code, postal code, postcode, zip, zip code, zip postal code",
      "billing country, country, country region",
    ],
    taxId: [TAX_ID],
    owner: OWNER,
    group: ["group, segment, category, type"],
    tags: ["tags, tag, labels, label"],
    keyNotes: ["key notes, notes, note, description, comments, comment, remarks"],
  },
  contacts: {
    id: ID,
    ...CUSTOMER_LINK,
    name: PERSON_NAME,
    title: ["job title, position, title, role"],
    phone: PHONE,
    email: [
      "email, email address, mail",
      "email work, work email",
      "email home, home email",
      "email other, other email, secondary email",
    ],
    owner: OWNER,
  },
  opportunities: {
    id: ID,
    ...CUSTOMER_LINK,
    title: ["title, name, opportunity, deal, subject"],
    amount: ["amount, value, price, total"],
    currency: ["currency, currency iso code, currency code, currency of value"],
    stage: ["stage, stage name, sales stage, pipeline stage, phase, status"],
    status: ["won or lost, status, outcome"],
    expectedClose: [
      "expected close, expected close date, expected closing date, close date, closing date, close",
    ],
    closedAt: [
      "closed at, closed on, closed date, date closed, actual close date",
      "won time",
      "lost time",
    ],
    closedRate: ["closing rate"],
    rateCurrency: ["rate currency"],
    lostReason: ["lost reason, closed lost reason, loss reason, reason for loss, reason lost"],
    owner: OWNER,
  },
  visits: {
    id: ID,
    ...CUSTOMER_LINK,
    visitedAt: [
      "visited at, visited on, visited, start date time, date time, date, date of visit, start time, start, from, due date, when",
    ],
    summary: [
      "summary, subject, title",
      "notes, note, description, comments, comment, details, body",
    ],
    owner: [`author account, author, visited by, assigned to user, host, ${OWNER.join()}, user`],
  },
};
