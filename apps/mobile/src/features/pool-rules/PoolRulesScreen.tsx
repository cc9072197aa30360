import type { PoolRulesDto } from "@roundbook/backend/pool-rules/dto/pool-rules.dto";
import { POOL_WARNING_DAYS } from "@roundbook/domain/ownership";
import type { ReactNode } from "react";
import { Text } from "@/components/display/Text";
import { DecimalField } from "@/components/forms/DecimalField";
import { FormScreen } from "@/components/forms/FormScreen";
import { useAppForm } from "@/components/forms/use-app-form";
import { Screen } from "@/components/layout/Screen";
import { showToast } from "@/components/overlays/feedback";
import { QueryFallback } from "@/components/states/QueryFallback";
import { poolRulesApi } from "@/lib/api/resources/pool-rules";
import { parseOptionalNumber } from "@/lib/format/numbers";
import { usePoolRulesQuery, useUpdatePoolRulesMutation } from "./pool-rule-queries";

const HEADER = { title: "Pool rules", backTo: "/settings" };

function toRuleValues({
  claimLimit,
  idleDays,
  updatedAt,
}: PoolRulesDto): Record<keyof PoolRulesDto, string> {
  return { claimLimit: String(claimLimit ?? ""), idleDays: String(idleDays ?? ""), updatedAt };
}

function PoolRulesForm({ rules }: { rules: PoolRulesDto }): ReactNode {
  const { mutateAsync: updateRules } = useUpdatePoolRulesMutation();
  const form = useAppForm({
    values: toRuleValues(rules),
    onSubmit: async ({ claimLimit, idleDays, updatedAt }) => {
      await updateRules({
        claimLimit: parseOptionalNumber(claimLimit),
        idleDays: parseOptionalNumber(idleDays),
        updatedAt,
      });
      showToast("Pool rules saved");
    },
    fetchLatestValues: async () => toRuleValues(await poolRulesApi.getRules()),
  });
  return (
    <FormScreen form={form} {...HEADER} needsConnection>
      <Text>
        The pool holds the unowned customers, which anyone can claim. These rules apply to the whole
        company. An empty rule is off.
      </Text>
      <DecimalField
        form={form}
        name="claimLimit"
        label="Claim limit"
        hint="How many claimed customers one person may hold at a time. Customers that they created or were given do not count."
      />
      <DecimalField
        form={form}
        name="idleDays"
        label="Idle days"
        hint={`A customer returns to the pool after this many days with no visit, no coming event and no open opportunity. Its owner is always warned ${POOL_WARNING_DAYS} days before, also when you first switch this on.`}
      />
    </FormScreen>
  );
}

export function PoolRulesScreen(): ReactNode {
  const query = usePoolRulesQuery();
  if (query.data) return <PoolRulesForm rules={query.data} />;
  return (
    <Screen {...HEADER} width="narrow">
      <QueryFallback query={query} />
    </Screen>
  );
}
