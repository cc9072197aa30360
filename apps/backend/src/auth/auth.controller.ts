import { Body, Controller, Get, HttpCode, Post } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { AllowedDuringSetup, CurrentCaller, Public } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { CurrentSource, type RequestSource } from "../sessions/request-source.ts";
import { AuthService } from "./auth.service.ts";
import { LoginDto } from "./dto/login.dto.ts";
import { NewSessionDto, SessionDto } from "./dto/session.dto.ts";
import { SignInService } from "./sign-in.service.ts";

@Controller("auth")
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly signInService: SignInService,
  ) {}

  @Post("login")
  @Public()
  @HttpCode(200)
  @ApiOkResponse({ type: NewSessionDto })
  signIn(@Body() body: LoginDto, @CurrentSource() source: RequestSource): Promise<NewSessionDto> {
    return this.signInService.signIn(body, source);
  }

  @Get("session")
  @AllowedDuringSetup()
  @ApiOkResponse({ type: SessionDto })
  getSession(@CurrentCaller() caller: Caller): Promise<SessionDto> {
    return this.auth.getSession(caller);
  }

  @Post("logout")
  @AllowedDuringSetup()
  @HttpCode(204)
  signOut(@CurrentCaller() caller: Caller): Promise<void> {
    return this.auth.signOut(caller);
  }
}
