import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import ChevronUpIcon from "lucide-react-native/icons/chevron-up";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import DropDownPicker, { type RenderListItemPropsInterface } from "react-native-dropdown-picker";
import { Icon } from "../display/Icon";
import { useTheme } from "../theme/use-theme";
import { useInputStyles } from "./Input";
import { OptionRow } from "./OptionRow";
import { filterOptions, MAX_OPTIONS_WITHOUT_SEARCH, type Option } from "./options";

export type SelectProps = {
  label: string;
  /** To allow "none", include an option whose value is "". */
  options: readonly Option[];
  value: string;
  onChange: (value: string, option: Option) => void;
  placeholder?: string;
  /** The text for a `value` that is not among `options`. */
  valueLabel?: string;
  /** Makes the caller responsible for filtering `options`, as a server search is. */
  onSearch?: (query: string) => void;
  isLoading?: boolean;
  isDisabled?: boolean;
  hasError?: boolean;
};

// The picker's `onPress` takes the whole item, although its type declares the value.
function PickerRow({
  item,
  isSelected,
  onPress,
}: RenderListItemPropsInterface<string>): ReactElement {
  return (
    <OptionRow
      option={item as Option}
      isSelected={isSelected}
      onPress={() => onPress(item as string)}
    />
  );
}

const ArrowDown = (): ReactElement => <Icon icon={ChevronDownIcon} size={18} />;
const ArrowUp = (): ReactElement => <Icon icon={ChevronUpIcon} size={18} />;

/** The list opens in the page's flow, so later fields cannot cover it and it works inside a sheet. */
export function Select(props: SelectProps): ReactNode {
  const {
    label,
    options,
    value,
    onChange,
    placeholder = "Choose",
    valueLabel,
    onSearch,
    isLoading,
    isDisabled,
    hasError,
  } = props;
  const { tw, colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState("");
  const styles = useInputStyles({ hasError, isFocused: isOpen });
  const localQuery = onSearch ? "" : query;
  const items = useMemo(() => filterOptions(options, localQuery), [options, localQuery]);
  const selectedLabel =
    options.find((option) => option.value === value)?.label ?? (value ? valueLabel : undefined);

  const updateQuery = (text: string): void => {
    setQuery(text);
    onSearch?.(text);
  };

  return (
    <DropDownPicker<string>
      listMode="SCROLLVIEW"
      dropDownDirection="BOTTOM"
      items={items}
      value={value}
      setValue={() => undefined}
      onSelectItem={(item) => onChange(item.value ?? "", item as Option)}
      open={isOpen}
      setOpen={setIsOpen}
      onClose={() => updateQuery("")}
      disabled={isDisabled}
      loading={isLoading}
      searchable={Boolean(onSearch) || options.length > MAX_OPTIONS_WITHOUT_SEARCH}
      disableLocalSearch
      onChangeSearchText={updateQuery}
      searchTextInputProps={{
        "aria-label": `Search ${label}`,
        autoCapitalize: "none",
        autoCorrect: false,
        maxLength: 100,
      }}
      searchPlaceholderTextColor={colors.muted}
      translation={{ SEARCH_PLACEHOLDER: "Type to search", NOTHING_TO_SHOW: "No matches" } as never}
      // The picker falls back to its placeholder when a search hides the selected item.
      placeholder={selectedLabel ?? placeholder}
      props={{
        role: "button",
        "aria-label": `${label}: ${selectedLabel ?? placeholder}`,
        "aria-expanded": isOpen,
      }}
      labelProps={{ numberOfLines: 1 }}
      scrollViewProps={{
        keyboardShouldPersistTaps: "handled",
        role: "radiogroup",
        "aria-label": `${label} options`,
      }}
      renderListItem={PickerRow}
      ArrowDownIconComponent={ArrowDown}
      ArrowUpIconComponent={ArrowUp}
      zIndex={0}
      disableBorderRadius={false}
      style={[styles.frame, tw`px-3`]}
      disabledStyle={tw`opacity-50`}
      textStyle={styles.text}
      placeholderStyle={{ color: selectedLabel ? colors.main : colors.muted }}
      dropDownContainerStyle={tw`relative top-0 mt-1 rounded-md border-control bg-card p-1`}
      maxHeight={280}
      searchContainerStyle={tw`border-b-0 p-1 pb-2`}
      searchTextInputStyle={[styles.text, tw`min-h-11 min-w-0 rounded-md border-input`]}
      listMessageTextStyle={{ color: colors.muted }}
    />
  );
}
