import { Injectable } from "@nestjs/common";
import type { Response } from "express";
import type { Caller, Identity } from "../access/caller.ts";
import { Semaphore } from "../common/semaphore.ts";
import { DatabaseService } from "../database/database.service.ts";
import { sendSpreadsheet, type Spreadsheet } from "./files/send-spreadsheet.ts";

// A download holds a pooled connection for as long as its client takes.
const MAX_CONCURRENT_DOWNLOADS = 3;

@Injectable()
export class DownloadsService {
  private readonly semaphore = new Semaphore(MAX_CONCURRENT_DOWNLOADS);

  constructor(private readonly database: DatabaseService) {}

  /** The transaction in which `openSpreadsheet` runs lasts until the last row is sent. */
  streamDownload(
    identity: Identity,
    response: Response,
    openSpreadsheet: (caller: Caller) => Spreadsheet | Promise<Spreadsheet>,
  ): Promise<void> {
    return this.semaphore.runTask(() =>
      this.database.runAsUser(identity, async (caller) =>
        sendSpreadsheet(response, await openSpreadsheet(caller)),
      ),
    );
  }
}
