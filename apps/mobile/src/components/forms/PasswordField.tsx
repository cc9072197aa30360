import EyeIcon from "lucide-react-native/icons/eye";
import EyeOffIcon from "lucide-react-native/icons/eye-off";
import { type ReactNode, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { IconButton } from "../controls/IconButton";
import { TextField, type TextFieldProps } from "./TextField";

export function PasswordField<Values extends FieldValues>(
  props: TextFieldProps<Values>,
): ReactNode {
  const [isMasked, setIsMasked] = useState(true);
  const toggle = (
    <IconButton
      icon={isMasked ? EyeIcon : EyeOffIcon}
      size={18}
      label={`${isMasked ? "Show" : "Hide"} ${props.rule.label.toLowerCase()}`}
      onPress={() => setIsMasked(!isMasked)}
    />
  );
  return (
    <TextField
      secureTextEntry={isMasked}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={toggle}
      {...props}
    />
  );
}
