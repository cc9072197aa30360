import type { ImportMappingDto } from "@roundbook/backend/imports/dto/import-request.dto";
import type { InspectedColumnDto } from "@roundbook/backend/imports/dto/inspection.dto";
import {
  getImportFieldLabel,
  IMPORT_FIELDS,
  type ImportField,
  validateMappedFields,
} from "@roundbook/domain/import-fields";
import { SOURCE_RULE } from "@roundbook/domain/imports";
import { validateText } from "@roundbook/domain/text-rules";
import type { ReactNode } from "react";
import { Notice } from "@/components/display/Notice";
import { QueryFallback } from "@/components/states/QueryFallback";
import { ApiError } from "@/lib/api/api-error";
import type { ImportDraft } from "@/lib/api/resources/imports";
import { joinDetails } from "@/lib/format/text";
import { useInspectionQuery } from "../import-queries";
import { ChoicesCard, type ChoiceRow } from "./ChoicesCard";
import { FileOptionsCard } from "./FileOptionsCard";
import { WizardScreen } from "./WizardScreen";

type ColumnsStepProps = {
  draft: ImportDraft;
  onChange: (changes: ImportMappingDto) => void;
  onBack: () => void;
  onNext: () => void;
};

export function ColumnsStep({ draft, onChange, onBack, onNext }: ColumnsStepProps): ReactNode {
  const { kind, mapping } = draft;
  const { encoding, sheet, headerRow } = mapping;
  const query = useInspectionQuery({ ...draft, mapping: { encoding, sheet, headerRow } });
  const inspection = query.data;
  const proposal = inspection?.columns ?? [];
  const columns = mapping.columns ?? proposal.map(({ header, field }) => ({ header, field }));
  const problem =
    inspection &&
    (validateMappedFields(kind, columns) ??
      validateText(SOURCE_RULE, mapping.source ?? inspection.source));

  const cardProps = {
    options: [
      { value: "", label: "Skip" },
      ...IMPORT_FIELDS[kind].map((value) => ({ value, label: getImportFieldLabel(kind, value) })),
    ],
    onChange: (header: string, value: string): void => {
      const field = (value || null) as ImportField | null;
      onChange({
        columns: columns.map((column) => (column.header === header ? { header, field } : column)),
        formats: undefined,
      });
    },
  };
  const buildRow = ({ header, samples }: InspectedColumnDto): ChoiceRow => ({
    name: header,
    detail: joinDetails(samples) || "No values",
    value: columns.find((column) => column.header === header)?.field ?? "",
  });
  const recognisedCard = (
    <ChoicesCard
      key="recognised"
      title="Recognised columns"
      rows={proposal.filter(({ field }) => field).map(buildRow)}
      {...cardProps}
    />
  );
  const otherCard = (
    <ChoicesCard
      key="other"
      title="Other columns"
      hint="Give two columns the same field to join them, as with a street and a city."
      rows={proposal.filter(({ field, samples }) => !field && samples.length > 0).map(buildRow)}
      {...cardProps}
    />
  );
  const isProposalIncomplete = validateMappedFields(kind, proposal) !== undefined;
  const refusal = query.error instanceof ApiError && query.error.isRefusal ? query.error : null;

  return (
    <WizardScreen
      draft={draft}
      step="Columns"
      navigation={{
        onBack,
        problem,
        next: { label: "Continue", isDisabled: !inspection || Boolean(problem), onPress: onNext },
      }}
    >
      <FileOptionsCard
        inspection={inspection}
        mapping={mapping}
        hasIds={columns.some(({ field }) => field === "id" || field === "customerId")}
        onChange={onChange}
      />
      {refusal && <Notice tone="danger" message={refusal.message} />}
      {!inspection && !refusal && <QueryFallback query={query} />}
      {isProposalIncomplete ? [otherCard, recognisedCard] : [recognisedCard, otherCard]}
    </WizardScreen>
  );
}
