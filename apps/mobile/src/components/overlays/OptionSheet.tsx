import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { OptionRow } from "../controls/OptionRow";
import { filterOptions, MAX_OPTIONS_WITHOUT_SEARCH, type Option } from "../controls/options";
import { SearchBox } from "../controls/SearchBox";
import { EmptyState } from "../states/EmptyState";
import { Sheet } from "./Sheet";

type OptionSheetProps<Value extends string> = {
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
};

/** A single choice that applies at once, as a filter's does. */
export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  const [query, setQuery] = useState("");
  const matches = filterOptions(options, query);
  const selectOption = (option: Option<Value>): void => {
    onClose();
    onChange(option.value);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
        <SearchBox label={`Search ${title}`} value={query} onChange={setQuery} />
      )}
      <View role="radiogroup" aria-label={title}>
        {matches.map((option) => (
          <OptionRow
            key={option.value}
            option={option}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
      {matches.length === 0 && <EmptyState message="No matches" />}
    </Sheet>
  );
}
