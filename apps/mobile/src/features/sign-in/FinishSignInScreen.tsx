import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useEffect } from "react";
import { AccountContext } from "@/lib/session/account-context";
import { refreshSession, sessionStore } from "@/lib/session/session-store";
import { findSetupStep } from "@/lib/session/setup-steps";
import { useStore } from "@/lib/use-store";
import { RequiredPasswordStep } from "./RequiredPasswordStep";
import { RequiredTwoStep } from "./RequiredTwoStep";

/** The steps that the server demands before Home. */
export function FinishSignInScreen(): ReactNode {
  const { account } = useStore(sessionStore);
  // A stored session can name a step that has been finished or lifted since.
  useEffect(() => void refreshSession(), []);
  if (!account) return null;

  const step = findSetupStep(account.session);
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        {step === "mustChangePassword" && <RequiredPasswordStep />}
        {step === "mustSetUpTwoStep" && <RequiredTwoStep />}
      </QueryClientProvider>
    </AccountContext>
  );
}
