import type { FollowUpDto } from "@roundbook/backend/follow-ups/dto/follow-up.dto";
import type { ListFollowUpsDto } from "@roundbook/backend/follow-ups/dto/list-follow-ups.dto";
import { api } from "../client";

export const followUpsApi = {
  listFollowUps: (query?: ListFollowUpsDto): Promise<FollowUpDto[]> =>
    api.getAllPages("/follow-ups", query),
};
