import { type Href, router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Avatar } from "./Avatar";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";

type LinkRowProps = {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  href: Href;
  badge?: ReactNode;
};

/** A row that opens another screen. */
export function LinkRow({ title, subtitle, icon, href, badge }: LinkRowProps): ReactNode {
  const trailing = (
    <>
      {badge}
      <Icon icon={ChevronRightIcon} size={18} color="muted" />
    </>
  );
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<Avatar icon={icon} />}
      trailing={trailing}
      onPress={() => router.push(href)}
    />
  );
}
