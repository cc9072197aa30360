import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { Avatar } from "@/components/display/Avatar";
import { Text } from "@/components/display/Text";
import { useTheme } from "@/components/theme/use-theme";
import type { Customer } from "./customer-queries";
import { CustomerRowActions, type CustomerRowProps } from "./CustomerRow";
import { LastVisit } from "./LastVisit";
import { TagBadges } from "./TagBadges";
import { useOwnerLabel } from "./use-owner-label";

const COLUMNS = {
  name: { label: "Name", style: { flex: 3.2 } },
  group: { label: "Group", style: { flex: 1.3 } },
  owner: { label: "Owner", style: { flex: 1.5 } },
  tags: { label: "Tags", style: { flex: 2 } },
  lastVisit: { label: "Last visit", style: { flex: 1.9 } },
};
export const ACTIONS_WIDTH = 136;

export function CustomerTableHead(): ReactNode {
  const { tw } = useTheme();
  return (
    <View
      style={[
        tw`flex-row gap-4 border-b border-line bg-fill py-2.5 pl-4`,
        { paddingRight: ACTIONS_WIDTH },
      ]}
    >
      {Object.values(COLUMNS).map(({ label, style }) => (
        <Text key={label} variant="caption" color="secondary" style={[tw`uppercase`, style]}>
          {label}
        </Text>
      ))}
    </View>
  );
}

type CustomerTableCellsProps = { customer: Customer; leading: ReactNode };

export function CustomerTableCells({ customer, leading }: CustomerTableCellsProps): ReactNode {
  const { tw } = useTheme();
  const ownerLabel = useOwnerLabel(customer);
  const { name, address, groupName, tags } = customer;
  return (
    <View style={tw`grow flex-row items-center gap-4 py-2.5 pl-4`}>
      <View style={[tw`flex-row items-center gap-3`, COLUMNS.name.style]}>
        {leading}
        <View style={tw`flex-1`}>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          {address ? (
            <Text variant="meta" numberOfLines={1}>
              {address}
            </Text>
          ) : null}
        </View>
      </View>
      <Text numberOfLines={2} style={COLUMNS.group.style}>
        {groupName ?? "—"}
      </Text>
      <Text numberOfLines={2} style={COLUMNS.owner.style}>
        {ownerLabel}
      </Text>
      <View style={[tw`flex-row flex-wrap gap-1`, COLUMNS.tags.style]}>
        <TagBadges tags={tags} maxCount={2} />
      </View>
      <View style={[tw`flex-row flex-wrap items-center gap-x-2 gap-y-1`, COLUMNS.lastVisit.style]}>
        <LastVisit customer={customer} />
      </View>
    </View>
  );
}

export function CustomerTableRow({ customer, onPress, onLongPress }: CustomerRowProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row border-b border-divider`}>
      <Touchable onPress={onPress} onLongPress={onLongPress} style={tw`flex-1`}>
        <CustomerTableCells customer={customer} leading={<Avatar name={customer.name} />} />
      </Touchable>
      <View style={[tw`flex-row items-center justify-end gap-1 pr-2`, { width: ACTIONS_WIDTH }]}>
        <CustomerRowActions customer={customer} />
      </View>
    </View>
  );
}
