import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button, type ButtonProps } from "../controls/Button";
import { Avatar } from "../display/Avatar";
import { Text } from "../display/Text";
import { useTheme } from "../theme/use-theme";

type EmptyStateProps = {
  message: string;
  detail?: string;
  icon?: LucideIcon;
  action?: ButtonProps | false;
  secondaryAction?: ButtonProps | false;
};

export function EmptyState({
  message,
  detail,
  icon,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw.style("items-center gap-3 px-6", icon ? "py-10" : "py-6")}>
      {icon && <Avatar icon={icon} size={52} isRound />}
      <View style={tw`max-w-96 gap-1`}>
        <Text variant="label" color="secondary" style={tw`text-center`}>
          {message}
        </Text>
        {detail ? (
          <Text variant="meta" style={tw`text-center`}>
            {detail}
          </Text>
        ) : null}
      </View>
      {action && <Button variant="secondary" {...action} />}
      {secondaryAction && <Button variant="link" {...secondaryAction} />}
    </View>
  );
}
