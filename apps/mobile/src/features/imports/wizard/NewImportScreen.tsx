import type { ImportMappingDto } from "@roundbook/backend/imports/dto/import-request.dto";
import { TRANSFER_KINDS } from "@roundbook/domain/transfer";
import { router, useLocalSearchParams, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useRef, useState } from "react";
import { requestConfirmation } from "@/components/overlays/feedback";
import type { ImportDraft } from "@/lib/api/resources/imports";
import { ColumnsStep } from "./ColumnsStep";
import { FileStep } from "./FileStep";
import { PreviewStep } from "./PreviewStep";
import { ValuesStep } from "./ValuesStep";

type Step = "columns" | "values" | { previewId: string };

const LEAVE_CONFIRMATION = {
  title: "Leave this import?",
  message: "Nothing has been imported, and your choices for this file are not kept.",
  confirmLabel: "Leave",
  cancelLabel: "Stay",
  isDestructive: true,
};

export function NewImportScreen(): ReactNode {
  const params = useLocalSearchParams<{ kind?: string }>();
  const navigation = useNavigation();
  const [draft, setDraft] = useState<ImportDraft>();
  const [step, setStep] = useState<Step>("columns");
  const hasStarted = useRef(false);

  usePreventRemove(draft !== undefined, ({ data }) => {
    if (hasStarted.current) navigation.dispatch(data.action);
    else
      void requestConfirmation(LEAVE_CONFIRMATION).then(
        (canLeave) => canLeave && navigation.dispatch(data.action),
      );
  });

  if (!draft) {
    const kind = TRANSFER_KINDS.find((candidate) => candidate === params.kind) ?? "customers";
    return <FileStep kind={kind} onUploaded={setDraft} />;
  }

  const updateMapping = (changes: ImportMappingDto): void =>
    setDraft({ ...draft, mapping: { ...draft.mapping, ...changes } });
  const openImport = (id: string): void => {
    hasStarted.current = true;
    router.replace(`/settings/imports/${id}`);
  };

  switch (step) {
    case "columns":
      return (
        <ColumnsStep
          draft={draft}
          onChange={updateMapping}
          onBack={() => setDraft(undefined)}
          onNext={() => setStep("values")}
        />
      );
    case "values":
      return (
        <ValuesStep
          draft={draft}
          onChange={updateMapping}
          onBack={() => setStep("columns")}
          onNext={(previewId) => setStep({ previewId })}
        />
      );
    default:
      return (
        <PreviewStep
          draft={draft}
          previewId={step.previewId}
          onBack={() => setStep("values")}
          onStarted={openImport}
        />
      );
  }
}
