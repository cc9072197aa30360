import { router } from "expo-router";
import InboxIcon from "lucide-react-native/icons/inbox";
import type { ReactNode } from "react";
import { IconButton } from "@/components/controls/IconButton";
import { useInboxCount } from "./inbox-queries";

export function InboxButton(): ReactNode {
  return (
    <IconButton
      icon={InboxIcon}
      label="Invitations"
      count={useInboxCount()}
      onPress={() => router.push("/invitations")}
    />
  );
}
