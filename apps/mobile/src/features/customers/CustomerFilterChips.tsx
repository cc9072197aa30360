import type { ReactNode } from "react";
import { Chip, ChipRow } from "@/components/controls/Chip";
import { FilterChip } from "@/components/controls/FilterChip";
import { useGroupOptions } from "../groups/group-queries";
import { useUserOptions } from "../users/user-queries";
import { useTags } from "./customer-queries";
import { useListParams } from "./use-list-params";

export function CustomerFilterChips(): ReactNode {
  const { filters, setParams } = useListParams();
  const { groupId = "", ownerId = "", tag = "", unowned, watched, visitOverdue } = filters;
  const groupOptions = [{ value: "", label: "Any group" }, ...useGroupOptions()];
  const ownerOptions = [{ value: "", label: "Anyone" }, ...useUserOptions("team")];
  const tagOptions = [
    { value: "", label: "Any tag" },
    ...useTags().map((name) => ({ value: name, label: name })),
  ];

  // Owner and Unowned replace each other, since together they match nothing.
  return (
    <ChipRow>
      <FilterChip
        label="Group"
        options={groupOptions}
        value={groupId}
        onChange={(value) => setParams({ groupId: value })}
      />
      <Chip
        label="Unowned"
        action="toggle"
        isActive={unowned}
        onPress={() => setParams({ unowned: !unowned, ownerId: "" })}
      />
      <Chip
        label="Watched"
        action="toggle"
        isActive={watched}
        onPress={() => setParams({ watched: !watched })}
      />
      <FilterChip
        label="Owner"
        options={ownerOptions}
        value={ownerId}
        onChange={(value) => setParams({ ownerId: value, unowned: false })}
      />
      <FilterChip
        label="Tag"
        options={tagOptions}
        value={tag}
        onChange={(value) => setParams({ tag: value })}
      />
      <Chip
        label="Visit overdue"
        action="toggle"
        isActive={visitOverdue}
        onPress={() => setParams({ visitOverdue: !visitOverdue })}
      />
    </ChipRow>
  );
}
