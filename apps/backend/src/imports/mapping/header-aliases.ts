import type { ImportField } from "@roundbook/domain/import-fields";
import type { TransferKind } from "@roundbook/domain/transfer";

/**
 * One string for each column that can feed the field, in the order of joining. A string lists that
 * column's possible headers, best first, as foldText writes them: English, German, then Japanese.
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
    "取引先",
  ],
  contacts: ["contact", "person"],
  opportunities: ["opportunity", "deal", "potential", "商談"],
  visits: ["visit", "activity", "meeting", "event", "call"],
};

const ID = ["roundbook id, record id, id, external id, source id"];
const OWNER = [
  "owner account, owner email, owner, owner name, salesperson, sales rep, sales, rep, assigned to, account manager, responsible, owner id, betreuer, zustandig, verantwortlich, vertreter, aussendienst, 営業担当, 営業担当者, 担当営業, 所有者",
];
const PERSON_NAME = [
  // A Japanese name starts with the family name. Beside "Vorname", "Name" is the family name.
  "first name, given name, forename, vorname, 姓, full name, display name, name, contact, contact person, person, ansprechpartner, 氏名, 名前, 担当者名",
  "middle name",
  "last name, surname, family name, nachname, 名, full name, name",
];
const PHONE = [
  "phone, phone number, phone no, telephone, telephone number, tel, main phone, contact number, telefon, telefonnummer, 電話番号, 電話",
  "phone work, work phone, business phone, office phone",
  "mobile, mobile phone, mobile phone number, mobile number, phone mobile, cell, cell phone, mobil, handy, 携帯電話, 携帯",
  "phone home, home phone",
  "phone other, other phone",
];
const TAX_ID =
  "tax id, tax number, tax no, vat, vat number, vat no, vat id, tin, ein, abn, gstin, ust idnr, ust id, steuernummer, 法人番号";
const CUSTOMER_NUMBER =
  "customer number, customer no, customer code, kundennummer, kundennr, kd nr, 顧客コード, 顧客番号, 取引先コード";
const TRANSLATED_CUSTOMER_NAME =
  "firma, firmenname, unternehmen, kunde, kundenname, 会社名, 取引先名, 顧客名, 企業名, 取引先";
const NOTES =
  "notes, note, description, comments, comment, remarks, notizen, notiz, bemerkungen, bemerkung, 備考, メモ";

const CUSTOMER_LINK: Aliases = {
  customerId: [
    `roundbook customer id, customer id, account id, account name id, company id, organization id, organisation id, client id, primary associated company id, associated company ids primary, associated company id, associated company ids, ${CUSTOMER_NUMBER}`,
  ],
  customerName: [
    `customer name, customer, account name, company name, company, associated company primary, associated company, organization name, organization, organisation name, organisation, client name, client, account, related to, ${TRANSLATED_CUSTOMER_NAME}, 訪問先`,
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
    id: [`${ID.join()}, ${CUSTOMER_NUMBER}`],
    name: [
      `customer name, company name, account name, organization name, company, organization, organisation, ${TRANSLATED_CUSTOMER_NAME}, name, customer, client, account, business, firm`,
    ],
    phone: PHONE,
    address: [
      "郵便番号",
      "都道府県",
      "市区町村, 市区郡",
      "billing street, street, street address, address line 1, address 1, billing address line 1, full combined address of address, address, billing address, full address, headquarters location, headquarters, location, strasse, adresse, anschrift, 住所, 住所1, 所在地, 町名番地",
      "street address 2, address line 2, address 2, billing address line 2, hausnummer, 住所2, 建物名",
      "plz, postleitzahl",
      "billing city, city, town, town city, ort, stadt",
      "billing state, billing state province, state, state region, state province, province, county",
      "billing postal code, billing zip postal code, billing code, postal code, postcode, zip, zip code, zip postal code",
      "billing country, country, country region, land",
    ],
    taxId: [TAX_ID],
    owner: OWNER,
    group: ["group, segment, category, type, kundengruppe, gruppe, kategorie, 区分"],
    tags: ["tags, tag, labels, label, タグ"],
    keyNotes: [`key notes, ${NOTES}`],
  },
  contacts: {
    id: ID,
    ...CUSTOMER_LINK,
    name: PERSON_NAME,
    title: ["job title, position, title, role, funktion, 役職"],
    phone: PHONE,
    email: [
      "email, email address, mail, e mail adresse, メールアドレス, メール",
      "email work, work email",
      "email home, home email",
      "email other, other email, secondary email",
    ],
    owner: OWNER,
  },
  opportunities: {
    id: ID,
    ...CUSTOMER_LINK,
    title: [
      "title, name, opportunity, deal, subject, project, project name, titel, projekt, bezeichnung, 商談名, 案件名, 件名",
    ],
    amount: [
      "amount, value, price, total, estimated value, est value, betrag, wert, auftragswert, 金額",
    ],
    currency: [
      "currency, currency iso code, currency code, currency of value, amount currency, wahrung, 通貨",
    ],
    stage: ["stage, stage name, sales stage, pipeline stage, phase, フェーズ, status, ステータス"],
    status: ["won or lost, status, outcome"],
    expectedClose: [
      "expected close, expected close date, expected closing date, close date, closing date, close, abschlussdatum, abschluss, 完了予定日, 受注予定日",
    ],
    closedAt: [
      "closed at, closed on, closed date, date closed, actual close date, deal closed on, abgeschlossen am, 受注日",
      "won time",
      "lost time",
    ],
    closedRate: ["closing rate"],
    rateCurrency: ["rate currency"],
    lostReason: [
      "lost reason, closed lost reason, loss reason, reason for loss, reason lost, verlustgrund, 失注理由",
    ],
    owner: OWNER,
  },
  visits: {
    id: ID,
    ...CUSTOMER_LINK,
    visitedAt: [
      "visited at, visited on, visited, start date time, date time, date, date of visit, start time, start, from, due date, when, besuchsdatum, datum, 訪問日時, 訪問日, 日付",
    ],
    summary: [
      "summary, subject, title, betreff, thema, 件名",
      `${NOTES}, details, body, bericht, besuchsbericht, 訪問内容, 内容`,
    ],
    status: ["done, status, outcome"],
    owner: [`author account, author, visited by, assigned to user, host, ${OWNER.join()}, user`],
  },
};
