import type { ReactNode } from "react";
import { showErrorToast } from "@/components/overlays/feedback";
import { useLoggingContext } from "../visits/use-logging-context";
import { formatWorkLogText, toWorkLogValues } from "../work-logs/work-log-values";
import { buildMergeWorkLogWrite } from "../work-logs/work-log-writes";
import { Comparison } from "./Comparison";
import { describeChange } from "./describe-item";
import { useEarlierLog } from "./outbox-queries";
import { OutboxCard } from "./OutboxCard";
import { RefusalNotice } from "./RefusalNotice";
import { RefusedCard, type RefusedCardProps } from "./RefusedCard";
import { useOutboxActions } from "./use-outbox-actions";

/** A log for an event that the user has already logged on another device. */
export function SecondLogCard({ change, onEdit }: RefusedCardProps): ReactNode {
  const { item, laterEdits, write } = change;
  const { replaceChange, discardItems } = useOutboxActions();
  const earlierLog = useEarlierLog(item);
  const context = useLoggingContext(earlierLog?.customerId ?? null);
  if (!earlierLog || write.record?.resource !== "workLog") {
    return <RefusedCard change={change} onEdit={onEdit} />;
  }

  const values = toWorkLogValues(write.record.fields);
  const mergeLogs = (): Promise<void> =>
    replaceChange(change, buildMergeWorkLogWrite(earlierLog, values, context)).catch(
      showErrorToast,
    );
  return (
    <OutboxCard
      {...describeChange(change)}
      actions={[{ label: "Merge", variant: "primary", onPress: mergeLogs }]}
      onDiscard={() => discardItems([item, ...laterEdits])}
    >
      <RefusalNotice item={item} detail="Merging keeps both texts." />
      <Comparison
        textsByLabel={{
          "Earlier log": formatWorkLogText(toWorkLogValues(earlierLog)),
          "This log": write.text,
        }}
      />
    </OutboxCard>
  );
}
