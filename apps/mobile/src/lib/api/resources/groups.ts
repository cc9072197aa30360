import type {
  CreateGroupDto,
  GroupDto,
  GroupPageDto,
  UpdateGroupDto,
} from "@roundbook/backend/groups/dto/group.dto";
import { api } from "../client";

export const groupsApi = {
  listGroups: (): Promise<GroupDto[]> => api.getAllPages("/groups"),
  createGroup: (body: CreateGroupDto): Promise<GroupDto> => api.post("/groups", body),
  updateGroup: (id: string, body: UpdateGroupDto): Promise<GroupDto> =>
    api.patch(`/groups/${id}`, body),
  reorderGroups: (groupIds: string[]): Promise<GroupPageDto> =>
    api.put("/groups/order", { groupIds }),
  deleteGroup: (id: string): Promise<void> => api.delete(`/groups/${id}`),
};
