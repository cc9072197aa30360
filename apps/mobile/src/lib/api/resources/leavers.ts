import type { DeactivateLeaverDto, HeldWorkDto } from "@roundbook/backend/leavers/dto/leaver.dto";
import { api } from "../client";

export const leaversApi = {
  getHeldWork: (userId: string): Promise<HeldWorkDto> => api.get(`/users/${userId}/held-work`),
  deactivateLeaver: (userId: string, body: DeactivateLeaverDto): Promise<HeldWorkDto> =>
    api.post(`/users/${userId}/deactivate`, body),
};
