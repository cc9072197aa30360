import SearchIcon from "lucide-react-native/icons/search";
import XIcon from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { Icon } from "../display/Icon";
import { IconButton } from "./IconButton";
import { Input } from "./Input";

type SearchBoxProps = {
  label: string;
  placeholder?: string;
  value: string;
  onChange: (value: string) => void;
};

export function SearchBox({
  label,
  placeholder = "Search",
  value,
  onChange,
}: SearchBoxProps): ReactNode {
  return (
    <Input
      label={label}
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      maxLength={100}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={SearchIcon} size={18} color="muted" />}
      trailing={
        value !== "" && (
          <IconButton icon={XIcon} size={16} label="Clear search" onPress={() => onChange("")} />
        )
      }
    />
  );
}
