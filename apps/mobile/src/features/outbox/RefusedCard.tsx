import type { ReactNode } from "react";
import { describeChange } from "./describe-item";
import { OutboxCard } from "./OutboxCard";
import { RefusalNotice } from "./RefusalNotice";
import type { RefusedChange } from "./refused-change";
import { TypedText } from "./TypedText";
import { useOutboxActions } from "./use-outbox-actions";

export type RefusedCardProps = { change: RefusedChange; onEdit: (change: RefusedChange) => void };

export function RefusedCard({ change, onEdit }: RefusedCardProps): ReactNode {
  const { item, laterEdits, write } = change;
  const { retryItem, discardItems } = useOutboxActions();
  return (
    <OutboxCard
      {...describeChange(change)}
      actions={[
        write.record && { label: "Edit", variant: "primary", onPress: () => onEdit(change) },
        !item.isCorrupt && { label: "Retry", onPress: () => retryItem(item) },
      ]}
      onDiscard={() => discardItems([item, ...laterEdits])}
    >
      <RefusalNotice item={item} />
      <TypedText text={write.text} />
    </OutboxCard>
  );
}
