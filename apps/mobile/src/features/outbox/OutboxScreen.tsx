import { router } from "expo-router";
import CloudCheckIcon from "lucide-react-native/icons/cloud-check";
import { type ReactNode, useState } from "react";
import { Card } from "@/components/display/Card";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import type { Draft, DraftSheet } from "@/lib/offline/draft";
import { findLaterEdits } from "@/lib/offline/outbox-edits";
import type { OutboxItem } from "@/lib/offline/outbox-item";
import { findDependentItems } from "@/lib/offline/outbox-order";
import { useUnsentItems } from "@/lib/offline/use-outbox";
import { useAccount } from "@/lib/session/account-context";
import { useStore } from "@/lib/use-store";
import { ConflictCard } from "./ConflictCard";
import { DraftCard } from "./DraftCard";
import { CorrectionSheet } from "./edit/CorrectionSheet";
import { OutboxSection } from "./OutboxSection";
import { buildRefusedChange, type RefusedChange } from "./refused-change";
import { RefusedCard } from "./RefusedCard";
import { ReopenedDraftSheet } from "./ReopenedDraftSheet";
import { SecondLogCard } from "./SecondLogCard";
import { WaitingCard } from "./WaitingCard";

export function OutboxScreen(): ReactNode {
  const items = useUnsentItems();
  const drafts = useStore(useAccount().drafts);
  const [editedChange, setEditedChange] = useState<RefusedChange>();
  const [draftSheet, setDraftSheet] = useState<DraftSheet>();

  const refusedItems = items.filter(({ status }) => status === "refused");
  const refusedIds = refusedItems.map(({ id }) => id);
  const blockedItems = new Set(findDependentItems(items, refusedIds));
  // These are shown as part of their refused item.
  const laterEdits = new Set(refusedItems.flatMap((item) => findLaterEdits(items, item)));
  const waitingItems = items.filter((item) => item.status === "waiting" && !laterEdits.has(item));

  const renderRefusedItem = (item: OutboxItem): ReactNode => {
    const props = { change: buildRefusedChange(items, item), onEdit: setEditedChange };
    if (item.error?.code === "conflict") return <ConflictCard {...props} />;
    if (item.error?.code === "already_logged") return <SecondLogCard {...props} />;
    return <RefusedCard {...props} />;
  };
  const openDraft = ({ sheet, pathname }: Draft): void =>
    sheet ? setDraftSheet(sheet) : router.push(pathname);

  return (
    <Screen title="Outbox" backTo="/more" isInSidebar width="narrow">
      <OutboxSection
        title="Needs attention"
        tone="danger"
        entries={refusedItems}
        renderEntry={renderRefusedItem}
      />
      <OutboxSection
        title="Waiting to send"
        tone="warning"
        entries={waitingItems}
        renderEntry={(item) => <WaitingCard item={item} isBlocked={blockedItems.has(item)} />}
      />
      <OutboxSection
        title="Drafts"
        tone="neutral"
        entries={drafts}
        renderEntry={(draft) => <DraftCard draft={draft} onOpen={() => openDraft(draft)} />}
      />
      {items.length === 0 && drafts.length === 0 && (
        <Card>
          <EmptyState
            icon={CloudCheckIcon}
            message="Everything is sent"
            detail="What you write without signal waits here, and is sent by itself when the connection is back."
          />
        </Card>
      )}
      {editedChange && (
        <CorrectionSheet change={editedChange} onClose={() => setEditedChange(undefined)} />
      )}
      {draftSheet && (
        <ReopenedDraftSheet {...draftSheet} onClose={() => setDraftSheet(undefined)} />
      )}
    </Screen>
  );
}
