import type { EventDto } from "@roundbook/backend/events/dto/event.dto";
import { isAttendanceStatus } from "@roundbook/domain/events";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Card } from "@/components/display/Card";
import { Text } from "@/components/display/Text";
import { useTheme } from "@/components/theme/use-theme";
import { useSession } from "@/lib/session/account-context";
import { getAttendeeStatus } from "./event-status";
import { ReplyButtons, useSendReply } from "./ReplyButtons";

/** An invitee's reply, which can be changed until the organizer marks attendance. */
export function ReplyCard({ event }: { event: EventDto }): ReactNode {
  const { tw } = useTheme();
  const { user } = useSession();
  const sendReply = useSendReply();
  const status = getAttendeeStatus(event, user.id);
  if (!status || isAttendanceStatus(status) || event.organizerId === user.id || event.cancelledAt)
    return null;

  if (status === "invited") {
    return (
      <Card title={`${event.organizerName} invited you`}>
        <ReplyButtons event={event} onReply={sendReply} />
      </Card>
    );
  }
  const isAccepted = status === "accepted";
  return (
    <Card>
      <View style={tw`-my-2 flex-row items-center gap-3`}>
        <Text variant="label" style={tw`flex-1`}>
          {isAccepted ? "You accepted" : "You declined"}
        </Text>
        <Button
          variant="link"
          label={isAccepted ? "Decline instead" : "Accept instead"}
          onPress={() => sendReply(event, isAccepted ? "declined" : "accepted")}
        />
      </View>
    </Card>
  );
}
