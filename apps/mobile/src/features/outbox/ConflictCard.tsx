import type { ReactNode } from "react";
import { showErrorToast } from "@/components/overlays/feedback";
import { Comparison } from "./Comparison";
import { formatEditedFields } from "./conflict-text";
import { describeChange } from "./describe-item";
import { useConflictingRecord } from "./outbox-queries";
import { OutboxCard } from "./OutboxCard";
import { RefusalNotice } from "./RefusalNotice";
import { rebaseChange } from "./refused-change";
import { RefusedCard, type RefusedCardProps } from "./RefusedCard";
import { useOutboxActions } from "./use-outbox-actions";

export function ConflictCard({ change, onEdit }: RefusedCardProps): ReactNode {
  const { item, laterEdits, write } = change;
  const { replaceChange, discardItems } = useOutboxActions();
  const theirRecord = useConflictingRecord(item);
  if (!theirRecord || !write.record) return <RefusedCard change={change} onEdit={onEdit} />;

  const theirText = formatEditedFields(theirRecord, write.body);
  const rebasedChange = rebaseChange(change, theirRecord.updatedAt);
  const keepMine = (): Promise<void> =>
    replaceChange(change, rebasedChange.write).catch(showErrorToast);
  return (
    <OutboxCard
      {...describeChange(change)}
      actions={[
        { label: "Keep mine", variant: "primary", onPress: keepMine },
        { label: "Keep theirs", onPress: () => discardItems([item, ...laterEdits]) },
        { label: "Edit", onPress: () => onEdit({ ...rebasedChange, theirText }) },
      ]}
    >
      <RefusalNotice item={item} detail="Fields that you did not change keep their version." />
      <Comparison
        textsByLabel={{
          Mine: formatEditedFields(write.record.fields, write.body),
          Theirs: theirText,
        }}
      />
    </OutboxCard>
  );
}
