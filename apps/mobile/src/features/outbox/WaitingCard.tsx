import type { ReactNode } from "react";
import { Notice } from "@/components/display/Notice";
import { useIsOnline } from "@/lib/offline/connectivity";
import type { OutboxItem } from "@/lib/offline/outbox-item";
import { describeItem } from "./describe-item";
import { OutboxCard } from "./OutboxCard";
import { TypedText } from "./TypedText";
import { useOutboxActions } from "./use-outbox-actions";

type WaitingCardProps = { item: OutboxItem; isBlocked: boolean };

/** Has no Edit: the server may already hold the item, so a change goes through the record's form. */
export function WaitingCard({ item, isBlocked }: WaitingCardProps): ReactNode {
  const { retryItem, discardItems } = useOutboxActions();
  const failure = useIsOnline() && item.error;
  return (
    <OutboxCard
      {...describeItem(item, isBlocked && "Waits for a change that needs attention")}
      actions={[failure && { label: "Retry", onPress: () => retryItem(item) }]}
      onDiscard={() => discardItems([item])}
    >
      {failure && (
        <Notice tone="warning" message={failure.message} detail="Roundbook keeps trying." />
      )}
      <TypedText text={item.text} />
    </OutboxCard>
  );
}
