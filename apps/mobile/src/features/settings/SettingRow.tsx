import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Button, type ButtonProps } from "@/components/controls/Button";
import { Avatar } from "@/components/display/Avatar";
import { ListRow } from "@/components/display/ListRow";
import { useTheme } from "@/components/theme/use-theme";

type SettingRowProps = {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  action?: ButtonProps | false;
};

/** A setting's state, with the button that changes it on the server. */
export function SettingRow({ icon, title, subtitle, action }: SettingRowProps): ReactNode {
  const { tw } = useTheme();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<Avatar icon={icon} />}
      actions={
        action && <Button variant="secondary" needsConnection style={tw`mr-2`} {...action} />
      }
    />
  );
}
