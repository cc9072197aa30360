import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { showErrorToast, showToast } from "@/components/overlays/feedback";
import { useTheme } from "@/components/theme/use-theme";
import type { Customer } from "../customers/customer-queries";
import { useClaimMutation } from "./ownership-queries";

export function ClaimButton({ customer: { id, name } }: { customer: Customer }): ReactNode {
  const { tw } = useTheme();
  const { mutateAsync: claimCustomer, isPending } = useClaimMutation();
  return (
    <Button
      variant="secondary"
      label="Claim"
      accessibilityLabel={`Claim ${name}`}
      needsConnection
      isDisabled={isPending}
      style={tw`max-w-25 shrink`}
      onPress={() => claimCustomer(id).then(() => showToast(`You now own ${name}`), showErrorToast)}
    />
  );
}
