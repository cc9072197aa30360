import type { EventDto } from "@roundbook/backend/events/dto/event.dto";
import type { ReplyStatus } from "@roundbook/domain/events";
import CheckIcon from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { showErrorToast } from "@/components/overlays/feedback";
import { useTheme } from "@/components/theme/use-theme";
import { useSubmitWrite } from "@/lib/offline/use-outbox";
import { useSession } from "@/lib/session/account-context";
import { buildReplyWrite } from "./event-writes";

export type SendReply = (event: EventDto, status: ReplyStatus) => Promise<void>;

/** Call it in a component that outlives the reply, so that a refusal can still be shown. */
export function useSendReply(): SendReply {
  const { user } = useSession();
  const submitWrite = useSubmitWrite();
  return (event, status) =>
    submitWrite(buildReplyWrite(event, user.id, status)).catch(showErrorToast);
}

export function ReplyButtons({
  event,
  onReply,
}: {
  event: EventDto;
  onReply: SendReply;
}): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row gap-2`}>
      <Button
        variant="secondary"
        label="Decline"
        accessibilityLabel={`Decline ${event.title}`}
        onPress={() => onReply(event, "declined")}
        style={tw`flex-1`}
      />
      <Button
        icon={CheckIcon}
        label="Accept"
        accessibilityLabel={`Accept ${event.title}`}
        onPress={() => onReply(event, "accepted")}
        style={tw`flex-1`}
      />
    </View>
  );
}
