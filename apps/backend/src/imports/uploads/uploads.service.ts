import { randomUUID } from "node:crypto";
import { Injectable } from "@nestjs/common";
import { hasRole } from "@roundbook/domain/roles";
import { getMinimumImportRole } from "@roundbook/domain/transfer";
import type { Identity } from "../../access/caller.ts";
import { ApiError, InvalidFieldsError } from "../../common/api-error.ts";
import { DatabaseService } from "../../database/database.service.ts";
import type { ImportRequestDto } from "../dto/import-request.dto.ts";
import type { InspectionDto, UploadDto } from "../dto/inspection.dto.ts";
import { type ImportInput, parseMapping } from "../import-input.ts";
import { LookupsService } from "../lookups/lookups.service.ts";
import { FileParserService } from "../reading/file-parser.service.ts";
import { UploadsRepository } from "./uploads.repository.ts";

export type MultipartFile = { originalname: string; buffer: Buffer };

const FILE_REQUIRED = { file: "Choose a file" };

@Injectable()
export class UploadsService {
  constructor(
    private readonly repository: UploadsRepository,
    private readonly parser: FileParserService,
    private readonly lookups: LookupsService,
    private readonly database: DatabaseService,
  ) {}

  async saveUpload(identity: Identity, file: MultipartFile | undefined): Promise<UploadDto> {
    if (!file) throw new InvalidFieldsError(FILE_REQUIRED);
    const id = randomUUID();
    await this.database.runAsUser(identity, (caller) =>
      this.repository.replaceUpload(caller, id, file.buffer),
    );
    return { id };
  }

  /** Reads `file`, or else the upload that the request names. */
  async readInput(
    identity: Identity,
    request: ImportRequestDto,
    file: MultipartFile | undefined,
  ): Promise<ImportInput> {
    const { kind } = request;
    if (!hasRole(identity, getMinimumImportRole(kind))) {
      throw new ApiError("forbidden", "Only an administrator can import users");
    }
    const mapping = await parseMapping(request.mapping);
    const bytes = file?.buffer ?? (await this.loadUpload(identity, request.uploadId));
    return { kind, mapping, file: await this.parser.parseFile({ bytes, kind, mapping }) };
  }

  async inspectFile(
    identity: Identity,
    request: ImportRequestDto,
    file: MultipartFile | undefined,
  ): Promise<InspectionDto> {
    const input = await this.readInput(identity, request, file);
    const lookups = await this.database.runAsUser(identity, (caller) =>
      this.lookups.loadLookups(caller, input),
    );
    const { batches, layout, formats, stages, owners, ...inspection } = input.file;
    return {
      ...inspection,
      unknownStages: stages.filter(({ value }) => !lookups.stages.findByName(value)),
      unknownOwners: owners.filter(
        ({ value }) => !lookups.owners.isKnown(value, input.kind === "visits"),
      ),
    };
  }

  private async loadUpload(identity: Identity, uploadId: string | undefined): Promise<Buffer> {
    if (!uploadId) throw new InvalidFieldsError(FILE_REQUIRED);
    const content = await this.database.runAsUser(identity, (caller) =>
      this.repository.findContent(caller, uploadId),
    );
    if (!content)
      throw new InvalidFieldsError({ uploadId: "This upload has expired. Choose the file again." });
    return content;
  }
}
