import SquareIcon from "lucide-react-native/icons/square";
import SquareCheckIcon from "lucide-react-native/icons/square-check";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../display/Icon";
import { Text } from "../display/Text";
import { useTheme } from "../theme/use-theme";
import { Touchable } from "./Touchable";

type CheckboxProps = {
  label: string;
  detail?: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onChange: (isChecked: boolean) => void;
};

export function Checkbox({
  label,
  detail,
  isChecked,
  isDisabled,
  onChange,
}: CheckboxProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={tw`min-h-11 flex-row items-center gap-3`}
    >
      <Icon icon={isChecked ? SquareCheckIcon : SquareIcon} color="accent" />
      <View style={tw`flex-1`}>
        <Text color="main">{label}</Text>
        {detail ? <Text variant="meta">{detail}</Text> : null}
      </View>
    </Touchable>
  );
}
