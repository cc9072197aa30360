import type { ImportMappingDto } from "@roundbook/backend/imports/dto/import-request.dto";
import type { ReactNode } from "react";
import { Grid } from "@/components/layout/Grid";
import { QueryFallback } from "@/components/states/QueryFallback";
import { type ImportDraft, importsApi } from "@/lib/api/resources/imports";
import { useInspectionQuery, useJobMutation } from "../import-queries";
import { DefaultsCard } from "./DefaultsCard";
import { FormatQuestionCard } from "./FormatQuestionCard";
import { UnknownValues } from "./UnknownValues";
import { WizardScreen } from "./WizardScreen";

type ValuesStepProps = {
  draft: ImportDraft;
  onChange: (changes: ImportMappingDto) => void;
  onBack: () => void;
  onNext: (previewId: string) => void;
};

export function ValuesStep({ draft, onChange, onBack, onNext }: ValuesStepProps): ReactNode {
  const { encoding, sheet, headerRow, columns, source, formats = [] } = draft.mapping;
  const query = useInspectionQuery({
    ...draft,
    mapping: { encoding, sheet, headerRow, columns, source },
  });
  const preview = useJobMutation(() => importsApi.startPreview(draft));
  const inspection = query.data;
  const isAnswered = inspection?.questions.every((question) =>
    formats.some(({ field }) => field === question.field),
  );

  const next = {
    label: "Preview",
    isDisabled: !isAnswered,
    isBusy: preview.isPending,
    onPress: (): void => preview.mutate(undefined, { onSuccess: ({ id }) => onNext(id) }),
  };
  const problem =
    isAnswered === false ? "Answer each question to continue" : preview.error?.message;

  return (
    <WizardScreen draft={draft} step="Values" navigation={{ onBack, next, problem }}>
      {inspection ? (
        <>
          <Grid wideColumns={inspection.questions.length > 0 ? 2 : 1}>
            {inspection.questions.map((question) => (
              <FormatQuestionCard
                key={question.field}
                question={question}
                formats={formats}
                onChange={(changed) => onChange({ formats: changed })}
              />
            ))}
            <DefaultsCard draft={draft} onChange={onChange} />
          </Grid>
          <UnknownValues draft={draft} inspection={inspection} onChange={onChange} />
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </WizardScreen>
  );
}
