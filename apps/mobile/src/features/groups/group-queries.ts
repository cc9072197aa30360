import type {
  CreateGroupDto,
  GroupDto,
  GroupPageDto,
  UpdateGroupDto,
} from "@roundbook/backend/groups/dto/group.dto";
import type { UseQueryResult } from "@tanstack/react-query";
import type { Option } from "@/components/controls/options";
import { REFERENCE_DATA } from "@/lib/api/query-client";
import { groupsApi } from "@/lib/api/resources/groups";
import { type ApiMutation, useApiMutation } from "@/lib/api/use-api-mutation";
import { useApiQuery } from "@/lib/api/use-api-query";

const GROUPS_KEY = ["groups"];

export function useGroupsQuery(): UseQueryResult<GroupDto[]> {
  return useApiQuery({
    queryKey: GROUPS_KEY,
    queryFn: groupsApi.listGroups,
    readFromBook: (book) => book.listGroups(),
    ...REFERENCE_DATA,
  });
}

export function useGroupOptions(): Option[] {
  const { data: groups = [] } = useGroupsQuery();
  return groups.map(({ id, name }) => ({ value: id, label: name }));
}

export function useCreateGroupMutation(): ApiMutation<GroupDto, CreateGroupDto> {
  return useApiMutation(groupsApi.createGroup, [GROUPS_KEY]);
}

export function useUpdateGroupMutation(id: string): ApiMutation<GroupDto, UpdateGroupDto> {
  return useApiMutation((body) => groupsApi.updateGroup(id, body), [GROUPS_KEY]);
}

export function useReorderGroupsMutation(): ApiMutation<GroupPageDto, string[]> {
  return useApiMutation(groupsApi.reorderGroups, [GROUPS_KEY]);
}

export function useDeleteGroupMutation(): ApiMutation<void, string> {
  return useApiMutation(groupsApi.deleteGroup, [GROUPS_KEY]);
}
