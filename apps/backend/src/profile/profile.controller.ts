import { Body, Controller, HttpCode, Post } from "@nestjs/common";
import { ApiCreatedResponse } from "@nestjs/swagger";
import { AllowedDuringSetup, CurrentCaller } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import {
  ChangePasswordDto,
  ConfirmTwoStepDto,
  CurrentPasswordDto,
  RecoveryCodesDto,
  TwoStepSetupDto,
} from "./dto/profile.dto.ts";
import { ProfileService } from "./profile.service.ts";

@Controller("profile")
export class ProfileController {
  constructor(private readonly profile: ProfileService) {}

  @Post("password")
  @AllowedDuringSetup()
  @HttpCode(204)
  changePassword(@CurrentCaller() caller: Caller, @Body() body: ChangePasswordDto): Promise<void> {
    return this.profile.changePassword(caller, body);
  }

  @Post("two-step/start")
  @AllowedDuringSetup()
  @ApiCreatedResponse({ type: TwoStepSetupDto })
  startTwoStepSetup(
    @CurrentCaller() caller: Caller,
    @Body() body: CurrentPasswordDto,
  ): Promise<TwoStepSetupDto> {
    return this.profile.startTwoStepSetup(caller, body);
  }

  @Post("two-step/confirm")
  @AllowedDuringSetup()
  @ApiCreatedResponse({ type: RecoveryCodesDto })
  confirmTwoStep(
    @CurrentCaller() caller: Caller,
    @Body() body: ConfirmTwoStepDto,
  ): Promise<RecoveryCodesDto> {
    return this.profile.confirmTwoStep(caller, body);
  }

  @Post("two-step/disable")
  @HttpCode(204)
  disableTwoStep(@CurrentCaller() caller: Caller, @Body() body: CurrentPasswordDto): Promise<void> {
    return this.profile.disableTwoStep(caller, body);
  }

  @Post("two-step/recovery-codes")
  @ApiCreatedResponse({ type: RecoveryCodesDto })
  replaceRecoveryCodes(
    @CurrentCaller() caller: Caller,
    @Body() body: CurrentPasswordDto,
  ): Promise<RecoveryCodesDto> {
    return this.profile.replaceRecoveryCodes(caller, body);
  }
}
