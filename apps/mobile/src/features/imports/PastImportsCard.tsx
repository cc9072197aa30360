import { router } from "expo-router";
import UploadIcon from "lucide-react-native/icons/upload";
import type { ReactNode } from "react";
import { Avatar } from "@/components/display/Avatar";
import { Badge } from "@/components/display/Badge";
import { Card } from "@/components/display/Card";
import { ListRow } from "@/components/display/ListRow";
import { ShowMoreButton } from "@/components/layout/ShowMoreButton";
import { EmptyState } from "@/components/states/EmptyState";
import { QueryFallback } from "@/components/states/QueryFallback";
import { formatDateTime } from "@/lib/format/dates";
import { formatCount } from "@/lib/format/numbers";
import { joinDetails } from "@/lib/format/text";
import { KIND_DETAILS } from "../exports/kind-details";
import { useImportsQuery } from "./import-queries";
import { describeStatus } from "./import-status";

export function PastImportsCard(): ReactNode {
  const query = useImportsQuery();
  return (
    <Card title="Past imports" hasRows>
      {!query.data && <QueryFallback query={query} />}
      {query.data?.length === 0 && (
        <EmptyState
          icon={UploadIcon}
          message="No imports yet"
          detail="You see a preview before anything is saved, and you can undo an import here."
        />
      )}
      {query.data?.map((job) => (
        <ListRow
          key={job.id}
          title={job.fileName}
          subtitle={joinDetails([
            formatCount(job.rowCount, "row"),
            job.authorName,
            formatDateTime(job.createdAt),
          ])}
          leading={<Avatar icon={KIND_DETAILS[job.kind].icon} />}
          trailing={<Badge {...describeStatus(job)} />}
          onPress={() => router.push(`/settings/imports/${job.id}`)}
        />
      ))}
      <ShowMoreButton query={query} />
    </Card>
  );
}
