import type { CompanyDto } from "@roundbook/backend/companies/dto/company.dto";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { Card } from "@/components/display/Card";
import { runAfterConfirmation } from "@/components/overlays/feedback";
import { SettingRow } from "../settings/SettingRow";
import { useUpdateCompanyMutation } from "./company-queries";

const REQUIRE_CONFIRMATION = {
  title: "Require two-step sign-in?",
  message:
    "From now on, anyone without it must set it up before they can continue, you included. Unsent work is kept.",
  confirmLabel: "Require",
};
const OPTIONAL_CONFIRMATION = {
  title: "Make two-step sign-in optional?",
  message: "People who have it keep it, and can turn it off in Profile.",
  confirmLabel: "Make optional",
};

export function TwoStepPolicyCard({ company }: { company: CompanyDto }): ReactNode {
  const { requiresTwoStep, updatedAt } = company;
  const updateCompany = useUpdateCompanyMutation();
  const confirmation = requiresTwoStep ? OPTIONAL_CONFIRMATION : REQUIRE_CONFIRMATION;

  const togglePolicy = (): Promise<void> =>
    runAfterConfirmation(confirmation, () =>
      updateCompany.mutateAsync({ requiresTwoStep: !requiresTwoStep, updatedAt }),
    );

  return (
    <Card title="Security" hasRows>
      <SettingRow
        icon={ShieldCheckIcon}
        title="Two-step sign-in"
        subtitle={requiresTwoStep ? "Required for everyone" : "Each person decides"}
        action={{
          label: confirmation.confirmLabel,
          isBusy: updateCompany.isPending,
          onPress: togglePolicy,
        }}
      />
    </Card>
  );
}
