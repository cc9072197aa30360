import type { Row } from "../values/row.ts";

/** The record that a row means. */
export type Match = {
  id: string;
  /** It did not exist before this import. */
  isNew: boolean;
  /** A source id that is not yet stored for it. */
  unsavedSourceId?: string;
};

export type RowMatch = { row: Row; record: Match; customer?: Match };

export type SourceLink = { sourceId: string; recordId: string };
