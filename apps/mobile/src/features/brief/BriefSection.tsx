import { Fragment, type ReactNode } from "react";
import { Card } from "@/components/display/Card";
import { Text } from "@/components/display/Text";
import { QueryFallback, type QueryState } from "@/components/states/QueryFallback";
import { useTheme } from "@/components/theme/use-theme";

type BriefSectionProps<Item> = {
  title: string;
  query: QueryState;
  items: readonly Item[] | undefined;
  renderItem: (item: Item) => ReactNode;
  /** Without it, an empty section is left out. */
  emptyMessage?: string;
  action?: ReactNode;
};

export function BriefSection<Item extends { id: string }>({
  title,
  query,
  items,
  renderItem,
  emptyMessage,
  action,
}: BriefSectionProps<Item>): ReactNode {
  const { tw } = useTheme();
  const isEmpty = items?.length === 0;
  if (isEmpty && !emptyMessage) return null;
  return (
    <Card title={title} action={action} hasRows>
      {!items && <QueryFallback query={query} />}
      {isEmpty && (
        <Text color="muted" style={tw`px-4 py-3`}>
          {emptyMessage}
        </Text>
      )}
      {items?.map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
    </Card>
  );
}
