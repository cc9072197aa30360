import type { CompanyDto } from "@roundbook/backend/companies/dto/company.dto";
import { COMPANY_RULES, WEEKDAY_NAMES } from "@roundbook/domain/companies";
import { type ReactNode, useMemo, useState } from "react";
import { Button } from "@/components/controls/Button";
import { Card } from "@/components/display/Card";
import { DetailRow } from "@/components/display/DetailRow";
import { FormSheet } from "@/components/forms/FormSheet";
import { SelectField } from "@/components/forms/SelectField";
import { TextField } from "@/components/forms/TextField";
import { useAppForm } from "@/components/forms/use-app-form";
import { companyApi } from "@/lib/api/resources/company";
import { useCompanyOptionsQuery, useUpdateCompanyMutation } from "./company-queries";

const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((label, index) => ({ value: String(index), label }));

type CompanyFormValues = Record<"name" | "timeZone" | "weekStart" | "updatedAt", string>;

function toFormValues({ name, timeZone, weekStart, updatedAt }: CompanyDto): CompanyFormValues {
  return { name, timeZone, weekStart: String(weekStart), updatedAt };
}

function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll("_", " ");
}

function CompanySheet({
  company,
  onClose,
}: {
  company: CompanyDto;
  onClose: () => void;
}): ReactNode {
  const { data: options, isFetching } = useCompanyOptionsQuery();
  const timeZoneOptions = useMemo(
    () => options?.timeZones.map((value) => ({ value, label: formatTimeZone(value) })) ?? [],
    [options],
  );
  const updateCompany = useUpdateCompanyMutation();
  const form = useAppForm({
    values: toFormValues(company),
    onSubmit: ({ updatedAt }, { weekStart, ...changes }) =>
      updateCompany.mutateAsync({
        ...changes,
        weekStart: weekStart ? Number(weekStart) : undefined,
        updatedAt,
      }),
    fetchLatestValues: async () => toFormValues(await companyApi.getCompany()),
  });
  return (
    <FormSheet form={form} title="Edit company" needsConnection onClose={onClose}>
      <TextField form={form} name="name" rule={COMPANY_RULES.name} />
      <SelectField
        form={form}
        name="timeZone"
        label="Time zone"
        hint="Decides when a day starts for every figure, past ones included"
        isRequired
        options={timeZoneOptions}
        valueLabel={formatTimeZone(company.timeZone)}
        isLoading={isFetching}
      />
      <SelectField
        form={form}
        name="weekStart"
        label="Week starts on"
        isRequired
        options={WEEKDAY_OPTIONS}
      />
    </FormSheet>
  );
}

export function CompanyDetailsCard({ company }: { company: CompanyDto }): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const action = (
    <Button
      variant="link"
      label="Edit"
      accessibilityLabel="Edit company"
      needsConnection
      onPress={() => setIsEditing(true)}
    />
  );
  return (
    <Card title="Details" action={action} hasRows>
      <DetailRow label="Name" value={company.name} />
      <DetailRow label="Company code" value={company.code} />
      <DetailRow label="Time zone" value={formatTimeZone(company.timeZone)} />
      <DetailRow label="Week starts on" value={WEEKDAY_NAMES[company.weekStart]} />
      <DetailRow label="Currency" value={company.currency} />
      {isEditing && <CompanySheet company={company} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
