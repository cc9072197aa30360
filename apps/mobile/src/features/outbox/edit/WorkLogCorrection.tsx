import type { WorkLogDto } from "@roundbook/backend/work-logs/dto/work-log.dto";
import type { ReactNode } from "react";
import { useLoggingContext } from "../../visits/use-logging-context";
import { toWorkLogValues } from "../../work-logs/work-log-values";
import { buildCreateWorkLogWrite, buildUpdateWorkLogWrite } from "../../work-logs/work-log-writes";
import { WorkLogInputs } from "../../work-logs/WorkLogInputs";
import { CorrectionFrame } from "./CorrectionFrame";
import { type CorrectionProps, useCorrectionForm } from "./use-correction-form";

export function WorkLogCorrection({
  log,
  ...props
}: CorrectionProps & { log: WorkLogDto }): ReactNode {
  const { eventId, eventTitle, occurredAt, customerId, customerName, writtenAt } = log;
  const context = useLoggingContext(customerId);
  const event = {
    id: eventId,
    title: eventTitle ?? "",
    startAt: occurredAt,
    customerId,
    customerName,
  };
  const form = useCorrectionForm(props.change, {
    values: toWorkLogValues(log),
    buildCreation: (id, values) =>
      buildCreateWorkLogWrite({ id, event, values, writtenAt }, context),
    buildEdit: (values, changedValues) =>
      buildUpdateWorkLogWrite({ log, values, changedValues }, context),
  });
  return (
    <CorrectionFrame {...props} form={form}>
      <WorkLogInputs form={form} />
    </CorrectionFrame>
  );
}
