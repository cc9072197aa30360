import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Put, Query } from "@nestjs/common";
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller, MinimumRole } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { PageQueryDto } from "../common/dto/page.dto.ts";
import { IdParam } from "../common/id-param.decorator.ts";
import {
  CreateGroupDto,
  GroupDto,
  GroupPageDto,
  ReorderGroupsDto,
  UpdateGroupDto,
} from "./dto/group.dto.ts";
import { GroupsService } from "./groups.service.ts";

@Controller("groups")
export class GroupsController {
  constructor(private readonly groups: GroupsService) {}

  @Get()
  @ApiOkResponse({ type: GroupPageDto })
  listGroups(@CurrentCaller() caller: Caller, @Query() query: PageQueryDto): Promise<GroupPageDto> {
    return this.groups.listGroups(caller, query);
  }

  @Post()
  @MinimumRole("manager")
  @ApiCreatedResponse({ type: GroupDto })
  createGroup(@CurrentCaller() caller: Caller, @Body() body: CreateGroupDto): Promise<GroupDto> {
    return this.groups.createGroup(caller, body);
  }

  @Put("order")
  @MinimumRole("manager")
  @ApiOkResponse({ type: GroupPageDto })
  reorderGroups(
    @CurrentCaller() caller: Caller,
    @Body() body: ReorderGroupsDto,
  ): Promise<GroupPageDto> {
    return this.groups.reorderGroups(caller, body.groupIds);
  }

  @Patch(":id")
  @MinimumRole("manager")
  @ApiOkResponse({ type: GroupDto })
  updateGroup(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() body: UpdateGroupDto,
  ): Promise<GroupDto> {
    return this.groups.updateGroup(caller, id, body);
  }

  @Delete(":id")
  @MinimumRole("manager")
  @HttpCode(204)
  @ApiNoContentResponse()
  deleteGroup(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<void> {
    return this.groups.deleteGroup(caller, id);
  }
}
