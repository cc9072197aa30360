import { showErrorToast, showToast } from "@/components/overlays/feedback";
import { useSubmitWrite } from "@/lib/offline/use-outbox";
import type { FollowUp } from "./follow-up-queries";
import { buildReopenFollowUpWrite, buildTickFollowUpWrite } from "./follow-up-writes";

/** Returns the function that marks a follow-up done and offers Undo. */
export function useTickFollowUp(): (followUp: FollowUp) => Promise<void> {
  const submitWrite = useSubmitWrite();
  return async (followUp) => {
    const reopenFollowUp = (): void => {
      submitWrite(buildReopenFollowUpWrite(followUp)).catch(showErrorToast);
    };
    showToast("Follow-up done", { action: { label: "Undo", onPress: reopenFollowUp } });
    await submitWrite(buildTickFollowUpWrite(followUp, new Date().toISOString())).catch(
      showErrorToast,
    );
  };
}
