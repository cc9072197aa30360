import CircleIcon from "lucide-react-native/icons/circle";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../display/Icon";
import { Text } from "../display/Text";
import { useTheme } from "../theme/use-theme";
import type { Option } from "./options";
import { Touchable } from "./Touchable";

type OptionRowProps = {
  option: Option;
  isSelected: boolean;
  onPress: () => void;
  badge?: ReactNode;
};

export function OptionRow({ option, isSelected, onPress, badge }: OptionRowProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={option.label}
      aria-checked={isSelected}
      onPress={onPress}
      style={tw.style(
        "min-h-11 flex-row items-center gap-3 rounded-md px-3 py-2",
        isSelected && "bg-accent-fill",
      )}
    >
      <View style={tw`flex-1`}>
        <Text variant="label" color={isSelected ? "accent" : "main"}>
          {option.label}
        </Text>
        {option.detail ? <Text variant="meta">{option.detail}</Text> : null}
      </View>
      {badge}
      <Icon
        icon={isSelected ? CircleCheckIcon : CircleIcon}
        size={18}
        color={isSelected ? "accent" : "input"}
      />
    </Touchable>
  );
}
