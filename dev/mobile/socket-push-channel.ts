import { eventsApi } from "@/lib/api/resources/events";
import { subscribeToSocketEvent } from "@/lib/realtime/socket-events";
import type { PushChannel } from "@/lib/services";

/** Stands in for a push vendor: registers nothing, and delivers invitations from the socket. */
export const socketPushChannel: PushChannel = {
  register: () => Promise.resolve(null),
  onMessage: (handler) =>
    subscribeToSocketEvent("invitation:new", ({ eventId }) => {
      eventsApi.getEvent(eventId).then(
        ({ organizerName, title }) =>
          handler({ title: `${organizerName} invited you`, body: title, eventId }),
        // A push message may be lost; the inbox still lists the invitation.
        () => undefined,
      );
    }),
};
