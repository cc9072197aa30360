import type { ImportDto } from "@roundbook/backend/imports/dto/import.dto";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import CirclePlusIcon from "lucide-react-native/icons/circle-plus";
import EqualIcon from "lucide-react-native/icons/equal";
import PencilIcon from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/display/Card";
import { Icon } from "@/components/display/Icon";
import { Text } from "@/components/display/Text";
import { Grid } from "@/components/layout/Grid";
import { useTheme } from "@/components/theme/use-theme";
import { formatNumber } from "@/lib/format/numbers";

const COUNTS = [
  { key: "created", icon: CirclePlusIcon, label: "Created", previewLabel: "To create" },
  { key: "updated", icon: PencilIcon, label: "Updated", previewLabel: "To update" },
  { key: "unchanged", icon: EqualIcon, label: "Already there", previewLabel: "Already there" },
  { key: "refused", icon: CircleAlertIcon, label: "Refused", previewLabel: "Refused" },
] as const;

export function ImportCounts({ job }: { job: ImportDto }): ReactNode {
  const { tw } = useTheme();
  return (
    <Grid phoneColumns={2} wideColumns={4}>
      {COUNTS.map(({ key, icon, label, previewLabel }) => (
        <Card key={key} style={tw`grow`}>
          <View accessible style={tw`gap-1`}>
            <View style={tw`flex-row items-center gap-1.5`}>
              <Icon icon={icon} size={14} color="muted" />
              <Text variant="meta">{job.dryRun ? previewLabel : label}</Text>
            </View>
            <Text variant="title" color={key === "refused" && job.refused > 0 ? "danger" : "main"}>
              {formatNumber(job[key])}
            </Text>
          </View>
        </Card>
      ))}
    </Grid>
  );
}
