import { type ReactNode, useState } from "react";
import { QueryFallback } from "@/components/states/QueryFallback";
import { useSession } from "@/lib/session/account-context";
import { finishSetupStep, refreshSession } from "@/lib/session/session-store";
import { AuthenticatorSetup } from "../profile/AuthenticatorSetup";
import { useRequiredTwoStepSetupQuery } from "../profile/profile-queries";
import { RecoveryCodes } from "../profile/RecoveryCodes";
import { SignOutButton } from "../settings/SignOutButton";
import { SignInFrame } from "./SignInFrame";

export function RequiredTwoStep(): ReactNode {
  const { company } = useSession();
  const setupQuery = useRequiredTwoStepSetupQuery();
  const [recoveryCodes, setRecoveryCodes] = useState<string[]>();
  // The request also fails when the company has stopped requiring the step.
  const refetchSetup = (): Promise<unknown> =>
    Promise.all([refreshSession(), setupQuery.refetch()]);

  if (recoveryCodes) {
    return (
      <SignInFrame title="Save your recovery codes" subtitle="Two-step sign-in is on">
        <RecoveryCodes codes={recoveryCodes} onDone={() => finishSetupStep("mustSetUpTwoStep")} />
      </SignInFrame>
    );
  }
  return (
    <SignInFrame
      title="Set up two-step sign-in"
      subtitle={`${company.name} requires a code from an authenticator app at each sign-in.`}
    >
      {setupQuery.data ? (
        <AuthenticatorSetup setup={setupQuery.data} onConfirmed={setRecoveryCodes} />
      ) : (
        <QueryFallback query={{ ...setupQuery, refetch: refetchSetup }} />
      )}
      <SignOutButton />
    </SignInFrame>
  );
}
