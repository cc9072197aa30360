import MailIcon from "lucide-react-native/icons/mail";
import PhoneIcon from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/controls/IconButton";
import { Avatar } from "@/components/display/Avatar";
import { ListRow } from "@/components/display/ListRow";
import { SyncBadge } from "@/components/display/SyncBadge";
import { Text } from "@/components/display/Text";
import { useTheme } from "@/components/theme/use-theme";
import { openEmail, openPhone } from "@/lib/platform/open-link";
import type { Contact } from "./contact-queries";

/** `menu` follows the call and mail buttons. */
export function ContactRow({ contact, menu }: { contact: Contact; menu?: ReactNode }): ReactNode {
  const { tw } = useTheme();
  const { name, title, phone, email, syncStatus } = contact;
  // Beside the name only, so that an email address has the whole width of the row.
  const buttons = (
    <View style={tw`-my-1 -mr-2 flex-row`}>
      {phone ? (
        <IconButton
          icon={PhoneIcon}
          size={18}
          color="accent"
          label={`Call ${name}`}
          onPress={() => openPhone(phone)}
        />
      ) : null}
      {email ? (
        <IconButton
          icon={MailIcon}
          size={18}
          color="accent"
          label={`Email ${name}`}
          onPress={() => openEmail(email)}
        />
      ) : null}
      {menu}
    </View>
  );
  return (
    <ListRow
      title={name}
      subtitle={title}
      leading={<Avatar name={name} isRound />}
      trailing={buttons}
    >
      {phone || email || syncStatus ? (
        <View style={tw`items-start gap-0.5`}>
          {phone ? (
            <Text variant="caption" selectable style={tw`max-w-full`}>
              {phone}
            </Text>
          ) : null}
          {email ? (
            <Text variant="caption" selectable style={tw`max-w-full`}>
              {email}
            </Text>
          ) : null}
          <SyncBadge status={syncStatus} />
        </View>
      ) : null}
    </ListRow>
  );
}
