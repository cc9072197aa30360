import { Body, Controller, Get, HttpCode, Post } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller, MinimumRole } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { IdParam } from "../common/id-param.decorator.ts";
import { DeactivateLeaverDto, HeldWorkDto } from "./dto/leaver.dto.ts";
import { LeaversService } from "./leavers.service.ts";

@Controller("users/:id")
@MinimumRole("admin")
export class LeaversController {
  constructor(private readonly leavers: LeaversService) {}

  @Get("held-work")
  @ApiOkResponse({ type: HeldWorkDto })
  getHeldWork(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<HeldWorkDto> {
    return this.leavers.getHeldWork(caller, id);
  }

  @Post("deactivate")
  @HttpCode(200)
  @ApiOkResponse({ type: HeldWorkDto, description: "The work that the user still holds" })
  deactivateLeaver(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() body: DeactivateLeaverDto,
  ): Promise<HeldWorkDto> {
    return this.leavers.deactivateLeaver(caller, id, body);
  }
}
