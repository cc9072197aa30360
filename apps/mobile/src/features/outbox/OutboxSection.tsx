import { Fragment, type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Badge } from "@/components/display/Badge";
import { Text } from "@/components/display/Text";
import type { Tone } from "@/components/display/tones";
import { useTheme } from "@/components/theme/use-theme";

const PAGE_SIZE = 20;

type OutboxSectionProps<Entry> = {
  title: string;
  tone: Tone;
  entries: readonly Entry[];
  renderEntry: (entry: Entry) => ReactNode;
};

export function OutboxSection<Entry extends { id: string }>(
  props: OutboxSectionProps<Entry>,
): ReactNode {
  const { title, tone, entries, renderEntry } = props;
  const { tw } = useTheme();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (entries.length === 0) return null;
  return (
    <View style={tw`gap-3`}>
      <View style={tw`flex-row items-center gap-2 pt-1`}>
        <Text variant="strong" role="heading" aria-level={2}>
          {title}
        </Text>
        <Badge label={String(entries.length)} tone={tone} />
      </View>
      {entries.slice(0, visibleCount).map((entry) => (
        <Fragment key={entry.id}>{renderEntry(entry)}</Fragment>
      ))}
      {entries.length > visibleCount && (
        <Button
          variant="link"
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}
