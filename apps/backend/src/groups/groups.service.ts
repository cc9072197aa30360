import { Injectable } from "@nestjs/common";
import { MAX_GROUP_COUNT } from "@roundbook/domain/customers";
import { foldText } from "@roundbook/domain/search";
import type { Caller } from "../access/caller.ts";
import { AuditService } from "../audit/audit.service.ts";
import {
  ApiError,
  assertRepeatedByAuthor,
  assertSameIds,
  assertUnchanged,
  InvalidFieldsError,
  requireFound,
} from "../common/api-error.ts";
import type { PageQueryDto } from "../common/dto/page.dto.ts";
import { IdType } from "../common/fields/index.ts";
import { IntegerKeyType } from "../common/numeric-keys.ts";
import { buildPage, parsePageRequest } from "../common/paging.ts";
import type { CreateGroupDto, GroupDto, GroupPageDto, UpdateGroupDto } from "./dto/group.dto.ts";
import { GroupsRepository } from "./groups.repository.ts";

function assertNameUnused(name: string, otherGroups: GroupDto[]): void {
  if (otherGroups.some((group) => foldText(group.name) === foldText(name))) {
    throw new InvalidFieldsError({ name: "Another group already has this name" });
  }
}

@Injectable()
export class GroupsService {
  constructor(
    private readonly repository: GroupsRepository,
    private readonly audit: AuditService,
  ) {}

  async listGroups(caller: Caller, query: PageQueryDto): Promise<GroupPageDto> {
    const page = parsePageRequest(query, [IntegerKeyType, IdType]);
    const groups = await this.repository.listGroups(caller, page.after);
    return buildPage(groups, page, ({ sortOrder, id }) => [String(sortOrder), id]);
  }

  /** Checks a request's groupId, and keeps the group from being removed until the commit. */
  async requireGroup(caller: Caller, groupId: string): Promise<void> {
    if (!(await this.repository.lockGroup(caller, groupId))) {
      throw new InvalidFieldsError({ groupId: "This group no longer exists" });
    }
  }

  async createGroup(caller: Caller, request: CreateGroupDto): Promise<GroupDto> {
    const groups = await this.lockGroups(caller);
    const existing = request.id && (await this.repository.findGroup(caller, request.id));
    if (existing) {
      const { createdBy, ...group } = existing;
      assertRepeatedByAuthor(caller, createdBy);
      return group;
    }
    if (groups.length >= MAX_GROUP_COUNT) {
      throw new ApiError("invalid", `A company can have at most ${MAX_GROUP_COUNT} groups`);
    }
    assertNameUnused(request.name, groups);
    const group = await this.repository.insertGroup(caller, request);
    await this.recordChange(caller, `Added group ${group.name}`, group.id);
    return group;
  }

  async updateGroup(caller: Caller, id: string, request: UpdateGroupDto): Promise<GroupDto> {
    const groups = await this.lockGroups(caller);
    assertUnchanged(requireFound(groups.find((group) => group.id === id)), request);
    const otherGroups = groups.filter((group) => group.id !== id);
    if (request.name) assertNameUnused(request.name, otherGroups);
    const group = await this.repository.updateGroup(caller, id, request);
    await this.recordChange(caller, `Changed group ${group.name}`, id);
    return group;
  }

  async reorderGroups(caller: Caller, groupIds: string[]): Promise<GroupPageDto> {
    assertSameIds(await this.lockGroups(caller), groupIds);
    await this.repository.updateOrder(caller, groupIds);
    await this.recordChange(caller, "Changed the order of the groups");
    return { items: await this.repository.listGroups(caller), nextCursor: null };
  }

  async deleteGroup(caller: Caller, id: string): Promise<void> {
    const groups = await this.lockGroups(caller);
    const group = requireFound(groups.find((candidate) => candidate.id === id));
    await this.repository.deleteGroup(caller, group);
    await this.recordChange(caller, `Removed group ${group.name}`, id);
  }

  private async lockGroups(caller: Caller): Promise<GroupDto[]> {
    await this.repository.lockGroupList(caller);
    return this.repository.listGroups(caller);
  }

  private recordChange(caller: Caller, description: string, recordId?: string): Promise<void> {
    return this.audit.recordEntry(caller, { category: "settings", description, recordId });
  }
}
