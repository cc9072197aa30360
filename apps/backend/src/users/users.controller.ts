import { Body, Controller, Get, Patch, Post, Query } from "@nestjs/common";
import { ApiCreatedResponse, ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller, MinimumRole } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { PageQueryDto } from "../common/dto/page.dto.ts";
import { IdParam } from "../common/id-param.decorator.ts";
import { UserDto, UserPageDto } from "./dto/user.dto.ts";
import { CreateUserDto, UpdateUserDto } from "./dto/write-user.dto.ts";
import { UserAdminService } from "./user-admin.service.ts";
import { UsersService } from "./users.service.ts";

@Controller("users")
export class UsersController {
  constructor(
    private readonly users: UsersService,
    private readonly userAdmin: UserAdminService,
  ) {}

  @Get()
  @ApiOkResponse({ type: UserPageDto })
  listUsers(@CurrentCaller() caller: Caller, @Query() query: PageQueryDto): Promise<UserPageDto> {
    return this.users.listUsers(caller, query);
  }

  @Get(":id")
  @ApiOkResponse({ type: UserDto })
  getUser(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<UserDto> {
    return this.users.getUser(caller, id);
  }

  @Post()
  @MinimumRole("admin")
  @ApiCreatedResponse({ type: UserDto })
  createUser(@CurrentCaller() caller: Caller, @Body() body: CreateUserDto): Promise<UserDto> {
    return this.userAdmin.createUser(caller, body);
  }

  @Patch(":id")
  @MinimumRole("admin")
  @ApiOkResponse({ type: UserDto })
  updateUser(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() body: UpdateUserDto,
  ): Promise<UserDto> {
    return this.userAdmin.applyChanges(caller, id, body);
  }
}
