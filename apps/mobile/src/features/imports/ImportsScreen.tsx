import { hasRole } from "@roundbook/domain/roles";
import {
  getMinimumImportRole,
  TRANSFER_KIND_LABELS,
  TRANSFER_KINDS,
} from "@roundbook/domain/transfer";
import type { ReactNode } from "react";
import { Card } from "@/components/display/Card";
import { LinkRow } from "@/components/display/LinkRow";
import { Text } from "@/components/display/Text";
import { Grid } from "@/components/layout/Grid";
import { Screen } from "@/components/layout/Screen";
import { useTheme } from "@/components/theme/use-theme";
import { useSession } from "@/lib/session/account-context";
import { KIND_DETAILS } from "../exports/kind-details";
import { PastImportsCard } from "./PastImportsCard";

export function ImportsScreen(): ReactNode {
  const { tw } = useTheme();
  const { user } = useSession();
  const kinds = TRANSFER_KINDS.filter((kind) => hasRole(user, getMinimumImportRole(kind)));
  return (
    <Screen title="Import" backTo="/settings">
      <Grid wideColumns={2}>
        <Card title="Choose what to bring in" hasRows>
          {kinds.map((kind) => (
            <LinkRow
              key={kind}
              title={TRANSFER_KIND_LABELS[kind]}
              subtitle={KIND_DETAILS[kind].description}
              icon={KIND_DETAILS[kind].icon}
              href={`/settings/imports/new?kind=${kind}`}
            />
          ))}
          <Text variant="meta" style={tw`px-4 py-3`}>
            Moving from another CRM? Work from the top down, so that each file finds the records it
            refers to.
          </Text>
        </Card>
        <PastImportsCard />
      </Grid>
    </Screen>
  );
}
