import {
  TRANSFER_KIND_LABELS,
  TRANSFER_KINDS,
  type TransferKind,
} from "@roundbook/domain/transfer";
import DownloadIcon from "lucide-react-native/icons/download";
import { type ReactNode, useState } from "react";
import { Avatar } from "@/components/display/Avatar";
import { Card } from "@/components/display/Card";
import { Icon } from "@/components/display/Icon";
import { ListRow } from "@/components/display/ListRow";
import { Text } from "@/components/display/Text";
import { Grid } from "@/components/layout/Grid";
import { Screen } from "@/components/layout/Screen";
import { ExportSheet } from "./ExportSheet";
import { KIND_DETAILS } from "./kind-details";

export function ExportScreen(): ReactNode {
  const [selectedKind, setSelectedKind] = useState<TransferKind>();
  return (
    <Screen title="Export" backTo="/settings">
      <Grid wideColumns={2}>
        <Card title="Choose what to download" hasRows>
          {TRANSFER_KINDS.map((kind) => (
            <ListRow
              key={kind}
              title={TRANSFER_KIND_LABELS[kind]}
              subtitle={KIND_DETAILS[kind].description}
              leading={<Avatar icon={KIND_DETAILS[kind].icon} />}
              trailing={<Icon icon={DownloadIcon} size={18} color="muted" />}
              onPress={() => setSelectedKind(kind)}
            />
          ))}
        </Card>
        <Card title="What is in a file">
          <Text>Each file holds every record of its kind that you may see, and no others.</Text>
          <Text>For a part of them, filter Customers or the Pipeline and export from there.</Text>
          <Text>
            You can edit a file and import it again: its ID column finds the same records. To fill
            another company, import the files in the order shown here.
          </Text>
        </Card>
      </Grid>
      {selectedKind && (
        <ExportSheet kind={selectedKind} onClose={() => setSelectedKind(undefined)} />
      )}
    </Screen>
  );
}
