import type { ReactNode } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/display/Avatar";
import { Badge } from "@/components/display/Badge";
import { SyncBadge } from "@/components/display/SyncBadge";
import { Text } from "@/components/display/Text";
import { useTheme } from "@/components/theme/use-theme";
import { joinDetails } from "@/lib/format/text";
import { useCompanyToday } from "@/lib/session/account-context";
import { isVisitOverdue } from "./customer-filters";
import type { Customer } from "./customer-queries";
import { TagBadges } from "./TagBadges";

const MAX_TITLE_LENGTH = 40;

export function CustomerHeading({ customer }: { customer: Customer }): ReactNode {
  const { tw } = useTheme();
  const { name, groupName, ownerName, tags, syncStatus } = customer;
  const isOverdue = isVisitOverdue(customer, useCompanyToday());
  return (
    <View style={tw`shrink gap-3`}>
      <View style={tw`flex-row items-center gap-3`}>
        <Avatar name={name} size={52} />
        <View style={tw`shrink`}>
          <Text
            variant={name.length > MAX_TITLE_LENGTH ? "heading" : "title"}
            role="heading"
            selectable
          >
            {name}
          </Text>
          <Text variant="meta">
            {joinDetails([groupName, ownerName ? `Owner ${ownerName}` : "Unowned"])}
          </Text>
        </View>
      </View>
      {(syncStatus || isOverdue || tags.length > 0) && (
        <View style={tw`flex-row flex-wrap gap-2`}>
          <SyncBadge status={syncStatus} />
          {isOverdue && <Badge label="Visit overdue" tone="warning" />}
          <TagBadges tags={tags} />
        </View>
      )}
    </View>
  );
}
