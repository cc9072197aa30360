import type { GroupDto } from "@roundbook/backend/groups/dto/group.dto";
import FoldersIcon from "lucide-react-native/icons/folders";
import { type ReactNode, useState } from "react";
import { Card } from "@/components/display/Card";
import { Text } from "@/components/display/Text";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { QueryFallback } from "@/components/states/QueryFallback";
import { useGroupsQuery } from "./group-queries";
import { GroupFormSheet } from "./GroupFormSheet";
import { GroupRow } from "./GroupRow";

export function GroupsScreen(): ReactNode {
  const query = useGroupsQuery();
  const [openForm, setOpenForm] = useState<{ group?: GroupDto }>();
  const groups = query.data;
  const groupIds = groups?.map(({ id }) => id) ?? [];
  const addGroup = (): void => setOpenForm({});

  return (
    <Screen
      title="Groups"
      backTo="/settings"
      width="narrow"
      createAction={{ label: "New group", onPress: addGroup }}
    >
      <Text color="muted">
        Pickers and filters list the groups in this order. A visit interval flags the customers that
        have gone too long without a visit.
      </Text>
      {groups ? (
        <Card hasRows>
          {groups.map((group) => (
            <GroupRow
              key={group.id}
              group={group}
              groupIds={groupIds}
              onEdit={() => setOpenForm({ group })}
            />
          ))}
          {groups.length === 0 && (
            <EmptyState
              icon={FoldersIcon}
              message="No groups yet"
              action={{ label: "Add group", onPress: addGroup }}
            />
          )}
        </Card>
      ) : (
        <QueryFallback query={query} />
      )}
      {openForm && <GroupFormSheet group={openForm.group} onClose={() => setOpenForm(undefined)} />}
    </Screen>
  );
}
