import assert from "node:assert/strict";
import { test } from "node:test";
import type { TransferKind } from "@roundbook/domain/transfer";
import { mapColumns } from "../mapping/map-columns.ts";

const CASES: [string, TransferKind, Record<string, string | null>][] = [
  [
    "decorated words",
    "customers",
    { " NAME * ": "name", "Phone (main):": "phone", tax_id: "taxId", Fax: null },
  ],
  [
    "Salesforce accounts",
    "customers",
    {
      "Account ID": "id",
      "Account Name": "name",
      BillingStreet: "address",
      BillingAddress: null,
      ParentId: null,
      "Account Owner": "owner",
    },
  ],
  [
    "Salesforce opportunities",
    "opportunities",
    {
      Id: "id",
      AccountId: "customerId",
      Name: "title",
      StageName: "stage",
      Amount: "amount",
      CloseDate: "expectedClose",
      IsClosed: null,
    },
  ],
  [
    "HubSpot companies",
    "customers",
    {
      "Record ID": "id",
      "Company name": "name",
      "Phone Number": "phone",
      "Country/Region": "address",
      "Company owner": "owner",
    },
  ],
  [
    "HubSpot deals",
    "opportunities",
    {
      "Deal Name": "title",
      "Deal Stage": "stage",
      "Associated Company": "customerName",
      "Associated Company IDs": "customerId",
      "Closed Lost Reason": "lostReason",
    },
  ],
  [
    "Pipedrive deals",
    "opportunities",
    {
      "Deal - ID": "id",
      "Deal - Title": "title",
      "Deal - Value": "amount",
      "Deal - Stage": "stage",
      "Deal - Status": "status",
      "Deal - Won time": "closedAt",
      "Organization - Name": "customerName",
    },
  ],
  [
    "Pipedrive people",
    "contacts",
    {
      "Person - Name": "name",
      "Person - Organization": "customerName",
      "Person - Email - Work": "email",
      "Person - Phone - Mobile": "phone",
    },
  ],
  [
    "Zoho deals",
    "opportunities",
    {
      "Record Id": "id",
      "Deal Name": "title",
      "Account Name.id": "customerId",
      "Account Name": "customerName",
      "Closing Date": "expectedClose",
      "Deal Owner.id": null,
      "Deal Owner": "owner",
    },
  ],
];

for (const [name, kind, expected] of CASES) {
  test(`maps the headers of ${name}`, () => {
    const columns = mapColumns(Object.keys(expected), kind);
    assert.deepEqual(
      columns.map(({ field }) => field),
      Object.values(expected),
    );
  });
}

test("a chosen column replaces the proposed one", () => {
  const columns = mapColumns(["Name", "Brand", "Phone"], "customers", [
    { header: "Brand", field: "name" },
  ]);
  assert.deepEqual(
    columns.map(({ field }) => field),
    [null, "name", "phone"],
  );
});
