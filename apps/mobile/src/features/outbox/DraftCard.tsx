import FilePenLineIcon from "lucide-react-native/icons/file-pen-line";
import type { ReactNode } from "react";
import { requestConfirmation, showErrorToast } from "@/components/overlays/feedback";
import { formatDateTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import type { Draft } from "@/lib/offline/draft";
import { useAccount } from "@/lib/session/account-context";
import { OutboxCard } from "./OutboxCard";
import { TypedText } from "./TypedText";

export function DraftCard({ draft, onOpen }: { draft: Draft; onOpen: () => void }): ReactNode {
  const { drafts } = useAccount();

  const discardDraft = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: "Discard this draft?",
      message: "What you entered has not been saved anywhere else.",
      confirmLabel: "Discard",
      cancelLabel: "Keep",
      isDestructive: true,
    });
    if (isConfirmed) await drafts.removeEntries([draft.id]).catch(showErrorToast);
  };

  return (
    <OutboxCard
      icon={FilePenLineIcon}
      title={draft.title}
      subtitle={joinDetails([formatDateTime(draft.savedAt), draft.subtitle])}
      text={draft.text}
      actions={[{ label: "Open", onPress: onOpen }]}
      onDiscard={discardDraft}
    >
      <TypedText text={draft.text} />
    </OutboxCard>
  );
}
