import { type ReactNode, useState } from "react";
import { OptionSheet } from "../overlays/OptionSheet";
import { Chip } from "./Chip";
import type { Option } from "./options";

type FilterChipProps = {
  label: string;
  /** Include an option with the value "" for "no filter". */
  options: readonly Option[];
  value: string;
  onChange: (value: string) => void;
};

/** A chip that shows a filter's choice, as in "Group: Trade", and opens the list of choices. */
export function FilterChip({ label, options, value, onChange }: FilterChipProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selected = value ? options.find((option) => option.value === value) : undefined;
  return (
    <>
      <Chip
        label={selected ? `${label}: ${selected.label}` : label}
        isActive={value !== ""}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
