import type { AttendeeDto, EventDto } from "@roundbook/backend/events/dto/event.dto";
import { ATTENDANCE_STATUSES } from "@roundbook/domain/events";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Chip } from "@/components/controls/Chip";
import { Text } from "@/components/display/Text";
import { showErrorToast } from "@/components/overlays/feedback";
import { Sheet } from "@/components/overlays/Sheet";
import { useTheme } from "@/components/theme/use-theme";
import { useMarkAttendanceMutation } from "./event-mutations";
import { STATUS_BADGES } from "./event-status";

function AttendanceRow({
  eventId,
  attendee,
}: {
  eventId: string;
  attendee: AttendeeDto;
}): ReactNode {
  const { tw } = useTheme();
  const { mutateAsync, variables, isError } = useMarkAttendanceMutation(eventId);
  const shownStatus = variables && !isError ? variables.status : attendee.status;
  return (
    <View role="group" aria-label={attendee.displayName} style={tw`flex-row items-center gap-2`}>
      <Text variant="strong" numberOfLines={2} style={tw`flex-1`}>
        {attendee.displayName}
      </Text>
      {ATTENDANCE_STATUSES.map((status) => (
        <Chip
          key={status}
          action="toggle"
          label={STATUS_BADGES[status].label}
          isActive={shownStatus === status}
          onPress={() =>
            void mutateAsync({ userId: attendee.userId, status }).catch(showErrorToast)
          }
        />
      ))}
    </View>
  );
}

export function AttendanceSheet({
  event,
  onClose,
}: {
  event: EventDto;
  onClose: () => void;
}): ReactNode {
  const { tw } = useTheme();
  return (
    <Sheet
      title="Mark attendance"
      subtitle={event.title}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} style={tw`flex-1`} />}
    >
      <View style={tw`gap-1`}>
        {event.attendees
          .filter(({ status }) => status !== "declined")
          .map((attendee) => (
            <AttendanceRow key={attendee.userId} eventId={event.id} attendee={attendee} />
          ))}
      </View>
    </Sheet>
  );
}
