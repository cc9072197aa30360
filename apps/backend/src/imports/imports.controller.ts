import {
  Body,
  Controller,
  Get,
  Headers,
  HttpCode,
  Post,
  Query,
  UploadedFile,
} from "@nestjs/common";
import {
  ApiBody,
  ApiCreatedResponse,
  ApiExtraModels,
  ApiHeader,
  ApiOkResponse,
} from "@nestjs/swagger";
import {
  CurrentCaller,
  CurrentIdentity,
  MinimumRole,
  OwnTransactions,
} from "../access/access.decorators.ts";
import type { Caller, Identity } from "../access/caller.ts";
import { PageQueryDto } from "../common/dto/page.dto.ts";
import { IdParam } from "../common/id-param.decorator.ts";
import { ImportMappingDto, ImportRequestDto, UploadRequestDto } from "./dto/import-request.dto.ts";
import { ImportDto, ImportPageDto } from "./dto/import.dto.ts";
import { InspectionDto, UploadDto } from "./dto/inspection.dto.ts";
import { ImportsService } from "./imports.service.ts";
import { AcceptsUpload } from "./uploads/upload.interceptor.ts";
import { type MultipartFile, UploadsService } from "./uploads/uploads.service.ts";

const IDEMPOTENCY_HEADER = { name: "Idempotency-Key", required: false };

@Controller("imports")
@MinimumRole("manager")
@ApiExtraModels(ImportMappingDto)
export class ImportsController {
  constructor(
    private readonly imports: ImportsService,
    private readonly uploads: UploadsService,
  ) {}

  @Get()
  @ApiOkResponse({ type: ImportPageDto })
  listImports(
    @CurrentCaller() caller: Caller,
    @Query() query: PageQueryDto,
  ): Promise<ImportPageDto> {
    return this.imports.listImports(caller, query);
  }

  @Post()
  @AcceptsUpload()
  @ApiHeader(IDEMPOTENCY_HEADER)
  @ApiCreatedResponse({ type: ImportDto })
  startImport(
    @CurrentIdentity() identity: Identity,
    @Body() request: ImportRequestDto,
    @UploadedFile() file?: MultipartFile,
    @Headers(IDEMPOTENCY_HEADER.name) idempotencyKey?: string,
  ): Promise<ImportDto> {
    return this.imports.startImport(identity, request, file, idempotencyKey);
  }

  @Post("uploads")
  @AcceptsUpload()
  @ApiBody({ type: UploadRequestDto })
  @ApiCreatedResponse({ type: UploadDto })
  saveUpload(
    @CurrentIdentity() identity: Identity,
    @UploadedFile() file?: MultipartFile,
  ): Promise<UploadDto> {
    return this.uploads.saveUpload(identity, file);
  }

  @Post("inspection")
  @HttpCode(200)
  @AcceptsUpload()
  @ApiOkResponse({ type: InspectionDto })
  inspectFile(
    @CurrentIdentity() identity: Identity,
    @Body() request: ImportRequestDto,
    @UploadedFile() file?: MultipartFile,
  ): Promise<InspectionDto> {
    return this.uploads.inspectFile(identity, request, file);
  }

  @Get(":id")
  @ApiOkResponse({ type: ImportDto })
  getImport(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<ImportDto> {
    return this.imports.getImport(caller, id);
  }

  @Post(":id/undo")
  @HttpCode(200)
  @OwnTransactions()
  @ApiHeader(IDEMPOTENCY_HEADER)
  @ApiOkResponse({ type: ImportDto })
  startUndo(
    @CurrentIdentity() identity: Identity,
    @IdParam() id: string,
    @Headers(IDEMPOTENCY_HEADER.name) idempotencyKey?: string,
  ): Promise<ImportDto> {
    return this.imports.startUndo(identity, id, idempotencyKey);
  }
}
