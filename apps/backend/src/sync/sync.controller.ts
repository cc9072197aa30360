import { Body, Controller, Get, HttpCode, Post, Query } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { BucketPageDto, BucketsQueryDto } from "./dto/bucket.dto.ts";
import { ManifestDto, ManifestQueryDto } from "./dto/manifest.dto.ts";
import { RecordIdsDto } from "./dto/record-ids.dto.ts";
import { SyncService } from "./sync.service.ts";

@Controller("sync")
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Get()
  @ApiOkResponse({ type: ManifestDto })
  getManifest(
    @CurrentCaller() caller: Caller,
    @Query() query: ManifestQueryDto,
  ): Promise<ManifestDto> {
    return this.sync.getManifest(caller, query.digest);
  }

  @Get("buckets")
  @ApiOkResponse({ type: BucketPageDto })
  listBuckets(
    @CurrentCaller() caller: Caller,
    @Query() query: BucketsQueryDto,
  ): Promise<BucketPageDto> {
    return this.sync.listBuckets(caller, query.indexes);
  }

  @Post("visible-ids")
  @HttpCode(200)
  @ApiOkResponse({ type: RecordIdsDto })
  async listVisibleIds(
    @CurrentCaller() caller: Caller,
    @Body() body: RecordIdsDto,
  ): Promise<RecordIdsDto> {
    return { ids: await this.sync.listVisibleIds(caller, body.ids) };
  }
}
