import type { TargetDto } from "@roundbook/backend/targets/dto/target.dto";
import { getMonthRange } from "@roundbook/domain/dates";
import { validateAmount } from "@roundbook/domain/money";
import { validateVisitTarget } from "@roundbook/domain/targets";
import type { ReactNode } from "react";
import { DecimalField } from "@/components/forms/DecimalField";
import { FormSheet } from "@/components/forms/FormSheet";
import { useAppForm } from "@/components/forms/use-app-form";
import { parseOptionalNumber } from "@/lib/format/numbers";
import { useSession } from "@/lib/session/account-context";
import { formatPeriod } from "../figures/figure-format";
import { fetchLatestTarget, useSetTargetMutation } from "./target-queries";

type TargetValues = { wonValue: string; visits: string; updatedAt: string | null };

function toFormValues({ wonValue, visits, updatedAt }: TargetDto): TargetValues {
  return { wonValue: wonValue ?? "", visits: String(visits ?? ""), updatedAt };
}

export function TargetSheet({
  target,
  onClose,
}: {
  target: TargetDto;
  onClose: () => void;
}): ReactNode {
  const { currency } = useSession().company;
  const mutation = useSetTargetMutation();
  const form = useAppForm({
    values: toFormValues(target),
    fetchLatestValues: () => fetchLatestTarget(target).then(toFormValues),
    onSubmit: ({ wonValue, visits, updatedAt }) =>
      mutation.mutateAsync({
        userId: target.userId,
        month: target.month,
        wonValue: wonValue || null,
        visits: parseOptionalNumber(visits),
        updatedAt,
      }),
  });
  return (
    <FormSheet
      form={form}
      title={target.displayName}
      subtitle={`Targets for ${formatPeriod(getMonthRange(target.month))}`}
      needsConnection
      onClose={onClose}
    >
      <DecimalField
        form={form}
        name="wonValue"
        label="Won value"
        hint={`In ${currency}. Leave it empty for no target.`}
        validate={(value) => validateAmount("Won value", value)}
      />
      <DecimalField
        form={form}
        name="visits"
        label="Visits"
        validate={(value) => validateVisitTarget("Visits", Number(value))}
      />
    </FormSheet>
  );
}
