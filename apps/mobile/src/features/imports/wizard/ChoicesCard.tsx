import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import type { Option } from "@/components/controls/options";
import { Select } from "@/components/controls/Select";
import { Card } from "@/components/display/Card";
import { Text } from "@/components/display/Text";
import { useTheme } from "@/components/theme/use-theme";

const PAGE_SIZE = 30;

/** Something that the file calls `name`, and the option chosen for it. */
export type ChoiceRow = { name: string; detail: string; value: string };

type ChoicesCardProps = {
  title: string;
  hint?: string;
  rows: ChoiceRow[];
  options: Option[];
  onChange: (name: string, value: string) => void;
};

export function ChoicesCard({ title, hint, rows, options, onChange }: ChoicesCardProps): ReactNode {
  const { tw, isWide } = useTheme();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (rows.length === 0) return null;
  return (
    <Card title={title} hasRows>
      {hint !== undefined && (
        <Text variant="meta" style={tw`px-4 pt-3`}>
          {hint}
        </Text>
      )}
      {rows.slice(0, shownCount).map(({ name, detail, value }) => (
        <View
          key={name}
          style={tw.style(
            "border-b border-divider px-4 py-3",
            isWide ? "flex-row items-start gap-4" : "gap-2",
          )}
        >
          <View style={isWide && tw`min-h-11 flex-1 justify-center`}>
            <Text variant="strong" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="meta" numberOfLines={1}>
              {detail}
            </Text>
          </View>
          <View style={isWide && tw`w-1/3 min-w-56`}>
            <Select
              label={name}
              options={options}
              value={value}
              onChange={(chosen) => onChange(name, chosen)}
            />
          </View>
        </View>
      ))}
      {rows.length > shownCount && (
        <Button
          variant="link"
          label="Show more"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
