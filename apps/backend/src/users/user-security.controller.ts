import { Controller, Delete, Get, HttpCode, Query } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller, MinimumRole } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { PageQueryDto } from "../common/dto/page.dto.ts";
import { IdParam } from "../common/id-param.decorator.ts";
import { DevicePageDto } from "../sessions/dto/device.dto.ts";
import { UserSecurityDto } from "./dto/user-security.dto.ts";
import { UserSecurityService } from "./user-security.service.ts";

@Controller("users/:id")
export class UserSecurityController {
  constructor(private readonly security: UserSecurityService) {}

  @Get("security")
  @ApiOkResponse({ type: UserSecurityDto })
  getSecurity(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<UserSecurityDto> {
    return this.security.getSecurity(caller, id);
  }

  @Get("devices")
  @ApiOkResponse({ type: DevicePageDto })
  listDevices(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Query() query: PageQueryDto,
  ): Promise<DevicePageDto> {
    return this.security.listDevices(caller, id, query);
  }

  @Delete("devices")
  @HttpCode(204)
  signOutOtherDevices(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<void> {
    return this.security.signOutOtherDevices(caller, id);
  }

  @Delete("devices/:deviceId")
  @HttpCode(204)
  signOutDevice(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @IdParam("deviceId") deviceId: string,
  ): Promise<void> {
    return this.security.signOutDevice(caller, id, deviceId);
  }

  @Delete("two-step")
  @MinimumRole("admin")
  @HttpCode(204)
  resetTwoStep(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<void> {
    return this.security.resetTwoStep(caller, id);
  }
}
