import type {
  ChangePasswordDto,
  ConfirmTwoStepDto,
  CurrentPasswordDto,
  RecoveryCodesDto,
  TwoStepSetupDto,
} from "@roundbook/backend/profile/dto/profile.dto";
import { api } from "../client";

// Forms call these directly: a mutation would keep the passwords and codes in the mutation cache.
export const profileApi = {
  changePassword: (body: ChangePasswordDto): Promise<void> => api.post("/profile/password", body),
  startTwoStepSetup: (body: CurrentPasswordDto): Promise<TwoStepSetupDto> =>
    api.post("/profile/two-step/start", body),
  confirmTwoStep: (body: ConfirmTwoStepDto): Promise<RecoveryCodesDto> =>
    api.post("/profile/two-step/confirm", body),
  disableTwoStep: (body: CurrentPasswordDto): Promise<void> =>
    api.post("/profile/two-step/disable", body),
  replaceRecoveryCodes: (body: CurrentPasswordDto): Promise<RecoveryCodesDto> =>
    api.post("/profile/two-step/recovery-codes", body),
};
