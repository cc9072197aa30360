import { Controller, Get } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { Public } from "../access/access.decorators.ts";
import { DatabaseService } from "../database/database.service.ts";
import { HealthDto } from "./dto/health.dto.ts";

@Controller("health")
export class HealthController {
  constructor(private readonly database: DatabaseService) {}

  /** Answers 503 unless a database transaction completes. */
  @Get()
  @Public()
  @ApiOkResponse({ type: HealthDto })
  getHealth(): Promise<HealthDto> {
    return this.database.runWithoutTenant(() => Promise.resolve({ status: "ok" }));
  }
}
