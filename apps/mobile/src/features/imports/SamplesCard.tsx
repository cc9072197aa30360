import type { ImportDto } from "@roundbook/backend/imports/dto/import.dto";
import type { ReactNode } from "react";
import { Badge } from "@/components/display/Badge";
import { Card } from "@/components/display/Card";
import { ListRow } from "@/components/display/ListRow";
import { joinDetails } from "@/lib/format/text";

export function SamplesCard({ job }: { job: ImportDto }): ReactNode {
  const isComplete = job.samples.length === job.created + job.updated;
  return (
    <Card title={isComplete ? "Changes" : "The first changes"} hasRows>
      {job.samples.map(({ row, label, changedFields }) => (
        <ListRow
          key={row}
          title={label}
          subtitle={joinDetails([`Row ${row}`, changedFields.join(", ")])}
          trailing={
            changedFields.length > 0 ? (
              <Badge label="Update" tone="info" />
            ) : (
              <Badge label="New" tone="success" />
            )
          }
        />
      ))}
    </Card>
  );
}
