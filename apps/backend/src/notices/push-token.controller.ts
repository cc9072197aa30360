import { Body, Controller, HttpCode, Put } from "@nestjs/common";
import { CurrentCaller } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { UsersService } from "../users/users.service.ts";
import { PushTokenDto } from "./dto/push-token.dto.ts";

@Controller("push-token")
export class PushTokenController {
  constructor(private readonly users: UsersService) {}

  @Put()
  @HttpCode(204)
  savePushToken(@CurrentCaller() caller: Caller, @Body() body: PushTokenDto): Promise<void> {
    return this.users.setPushToken(caller, body.pushToken);
  }
}
