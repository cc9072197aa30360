import { UNNAMED_SOURCE } from "@roundbook/domain/imports";
import type { InspectedColumnDto } from "../dto/inspection.dto.ts";

// An id has 15 characters in a report, and 3 more (a checksum) in a data export.
const SALESFORCE_ID = /^(?=.*[A-Za-z])00[0-9A-Z][0-9A-Za-z]{12}([0-5A-Z]{3})?$/;

/** In order of precedence. Only ID columns are examined, so that a CRM's files agree. */
const SOURCE_PATTERNS = [
  { source: "Roundbook", header: /^roundbook/i },
  { source: "Salesforce", id: SALESFORCE_ID },
  { source: "Zoho", id: /^(zcrm_\d+|\d{18,19})$/ },
  { source: "Pipedrive", header: /^(deal|organi[sz]ation|person|activity) ?- ?/i },
  { source: "HubSpot", header: /^record.?id$|associated.?company.?id/i },
];

/** The system that issued the file's IDs. */
export function detectSource(columns: readonly InspectedColumnDto[]): string {
  const idColumns = columns.filter(({ field }) => field === "id" || field === "customerId");
  const match = SOURCE_PATTERNS.find((pattern) =>
    idColumns.some(
      ({ header, samples }) =>
        pattern.header?.test(header) || samples.some((id) => pattern.id?.test(id)),
    ),
  );
  return match?.source ?? UNNAMED_SOURCE;
}

/** A CRM writes one ID differently in its reports and its exports. */
export function normalizeSourceId(id: string): string {
  return id.length === 18 && SALESFORCE_ID.test(id) && id.endsWith(calculateChecksum(id))
    ? id.slice(0, 15)
    : id.replace(/^zcrm_/, "");
}

/** Each checksum character encodes which of five characters are capital letters. */
function calculateChecksum(id: string): string {
  const characters = [0, 5, 10].map((start) => {
    const bits = [...id.slice(start, start + 5)].map((character) =>
      /[A-Z]/.test(character) ? 1 : 0,
    );
    return "ABCDEFGHIJKLMNOPQRSTUVWXYZ012345"[parseInt(bits.reverse().join(""), 2)];
  });
  return characters.join("");
}
