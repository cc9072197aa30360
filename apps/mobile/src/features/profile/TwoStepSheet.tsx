import type {
  CurrentPasswordDto,
  TwoStepSetupDto,
} from "@roundbook/backend/profile/dto/profile.dto";
import { PASSWORD_CHANGE_RULES } from "@roundbook/domain/users";
import { type ReactNode, useState } from "react";
import { FormSheet } from "@/components/forms/FormSheet";
import { PasswordField } from "@/components/forms/PasswordField";
import { useAppForm } from "@/components/forms/use-app-form";
import { Sheet } from "@/components/overlays/Sheet";
import { profileApi } from "@/lib/api/resources/profile";
import { AuthenticatorSetup } from "./AuthenticatorSetup";
import { RecoveryCodes } from "./RecoveryCodes";

const ACTION_TEXTS = {
  setUp: {
    title: "Set up two-step sign-in",
    subtitle: "Your other devices will be signed out.",
    submitLabel: "Continue",
  },
  replaceAuthenticator: {
    title: "Replace your authenticator app",
    subtitle: "Your other devices will be signed out.",
    submitLabel: "Continue",
  },
  replaceCodes: {
    title: "Make new recovery codes",
    subtitle: "Your current recovery codes will stop working.",
    submitLabel: "Continue",
  },
  disable: {
    title: "Turn off two-step sign-in",
    subtitle: "Your password alone will sign you in.",
    submitLabel: "Turn off",
  },
};

export type TwoStepAction = keyof typeof ACTION_TEXTS;

type TwoStepSheetProps = { action: TwoStepAction; onClose: () => void };

/** Asks for the password, then shows the authenticator setup or the recovery codes, as needed. */
export function TwoStepSheet({ action, onClose }: TwoStepSheetProps): ReactNode {
  const [setup, setSetup] = useState<TwoStepSetupDto>();
  const [recoveryCodes, setRecoveryCodes] = useState<string[]>();

  const runAction = async (body: CurrentPasswordDto): Promise<void> => {
    switch (action) {
      case "setUp":
      case "replaceAuthenticator":
        return setSetup(await profileApi.startTwoStepSetup(body));
      case "replaceCodes":
        return setRecoveryCodes((await profileApi.replaceRecoveryCodes(body)).recoveryCodes);
      case "disable":
        return profileApi.disableTwoStep(body);
    }
  };
  const form = useAppForm({ values: { currentPassword: "" }, onSubmit: runAction });

  if (recoveryCodes) {
    return (
      <Sheet title="Save your recovery codes" onClose={onClose}>
        <RecoveryCodes codes={recoveryCodes} onDone={onClose} />
      </Sheet>
    );
  }
  if (setup) {
    return (
      <Sheet title={ACTION_TEXTS[action].title} onClose={onClose}>
        <AuthenticatorSetup setup={setup} onConfirmed={setRecoveryCodes} />
      </Sheet>
    );
  }
  return (
    <FormSheet
      form={form}
      {...ACTION_TEXTS[action]}
      needsConnection
      onClose={onClose}
      onSaved={() => action === "disable" && onClose()}
    >
      <PasswordField
        form={form}
        name="currentPassword"
        rule={PASSWORD_CHANGE_RULES.currentPassword}
        autoComplete="current-password"
      />
    </FormSheet>
  );
}
