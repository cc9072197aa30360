import { requestConfirmation, showErrorToast, showToast } from "@/components/overlays/feedback";
import { formatCount } from "@/lib/format/numbers";
import type { OutboxItem, QueuedWrite } from "@/lib/offline/outbox-item";
import { findDependentItems } from "@/lib/offline/outbox-order";
import { attemptItem, throwStorageFullError } from "@/lib/offline/use-outbox";
import { useAccount } from "@/lib/session/account-context";
import type { RefusedChange } from "./refused-change";

const MAX_LISTED_DEPENDENTS = 5;

type OutboxActions = {
  retryItem: (item: OutboxItem) => Promise<void>;
  /** Throws the server's refusal of `write`, which then stays in the outbox. */
  replaceChange: (change: RefusedChange, write: QueuedWrite) => Promise<void>;
  /** Asks first. Items that depend on `items` are kept. */
  discardItems: (items: OutboxItem[]) => Promise<void>;
};

function describeDependents(dependents: OutboxItem[]): string {
  const lines = dependents.slice(0, MAX_LISTED_DEPENDENTS).map(({ title }) => `• ${title}`);
  if (dependents.length > lines.length)
    lines.push(`• and ${dependents.length - lines.length} more`);
  return [
    `It is needed by ${formatCount(dependents.length, "other change")}:`,
    ...lines,
    "\nWhatever cannot be sent without it stays in the Outbox, with its text.",
  ].join("\n");
}

export function useOutboxActions(): OutboxActions {
  const { outbox } = useAccount();

  const sendItem = async (id: string): Promise<Error | undefined> => {
    const refusal = await attemptItem(outbox, id);
    if (outbox.items.findEntry(id)?.status === "sent") showToast("Sent");
    return refusal;
  };

  const retryItem = async ({ id }: OutboxItem): Promise<void> => {
    await outbox.requeueItem(id).catch(throwStorageFullError);
    await sendItem(id);
    if (outbox.items.findEntry(id)?.error) throw new Error("It still cannot be sent");
  };

  const replaceChange: OutboxActions["replaceChange"] = async ({ item, laterEdits }, write) => {
    // The server ignores the content of a second create with the same id.
    if ((outbox.items.findEntry(item.id)?.status ?? "refused") !== "refused") {
      throw new Error(
        "This was sent again meanwhile. Copy your text, then edit the record itself.",
      );
    }
    await outbox.replaceItem(item, write, laterEdits).catch(throwStorageFullError);
    const refusal = await sendItem(item.id);
    if (refusal) throw refusal;
  };

  const discardItems = async (items: OutboxItem[]): Promise<void> => {
    const ids = items.map(({ id }) => id);
    const dependents = findDependentItems(outbox.items.getValue(), ids);
    const paragraphs = [
      "It is removed from this device and will not be sent.",
      dependents.length > 0 && describeDependents(dependents),
    ];
    const isConfirmed = await requestConfirmation({
      title: "Discard this change?",
      message: paragraphs.filter(Boolean).join("\n\n"),
      confirmLabel: "Discard",
      cancelLabel: "Keep",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // A sent item holds the version that later edits need.
    if (ids.some((id) => outbox.items.findEntry(id)?.status === "sent")) {
      throw new Error("It has been sent meanwhile");
    }
    await outbox.items.removeEntries(ids);
    void outbox.flushItems();
  };

  return {
    retryItem: (item) => retryItem(item).catch(showErrorToast),
    replaceChange,
    discardItems: (items) => discardItems(items).catch(showErrorToast),
  };
}
