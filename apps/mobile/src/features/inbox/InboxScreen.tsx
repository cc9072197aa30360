import { router } from "expo-router";
import InboxIcon from "lucide-react-native/icons/inbox";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/display/Card";
import { Grid } from "@/components/layout/Grid";
import { Screen } from "@/components/layout/Screen";
import { showToast } from "@/components/overlays/feedback";
import { EmptyState } from "@/components/states/EmptyState";
import { QueryFallback } from "@/components/states/QueryFallback";
import { useTheme } from "@/components/theme/use-theme";
import { useInvitationsQuery } from "../events/event-queries";
import { type SendReply, useSendReply } from "../events/ReplyButtons";
import { useNoticesQuery } from "./inbox-queries";
import { InvitationCard } from "./InvitationCard";
import { NoticesCard } from "./NoticesCard";

export function InboxScreen(): ReactNode {
  const { tw } = useTheme();
  const { query, events: invitations } = useInvitationsQuery();
  const noticesQuery = useNoticesQuery();
  const sendReply = useSendReply();
  const hasNotices = noticesQuery.data ? noticesQuery.data.length > 0 : noticesQuery.isError;

  // The card leaves the list at once, so the toast is the way back to a mistaken reply.
  const replyToInvitation: SendReply = (event, status) => {
    showToast(`Invitation ${status}`, {
      action: { label: "Open", onPress: () => router.push(`/events/${event.id}`) },
    });
    return sendReply(event, status);
  };

  return (
    <Screen title="Invitations" backTo="/more" isInSidebar>
      <Grid wideColumns={hasNotices || invitations?.length ? 2 : 1}>
        <View style={tw`gap-3`}>
          {!invitations && <QueryFallback query={query} />}
          {invitations?.length === 0 && (
            <Card>
              <EmptyState
                icon={hasNotices ? undefined : InboxIcon}
                message="No invitations waiting"
                detail="Invitations, changes to your events and handovers arrive here."
              />
            </Card>
          )}
          {invitations?.map((event) => (
            <InvitationCard key={event.id} event={event} onReply={replyToInvitation} />
          ))}
        </View>
        {hasNotices && <NoticesCard query={noticesQuery} />}
      </Grid>
    </Screen>
  );
}
