import type { ImportDto } from "@roundbook/backend/imports/dto/import.dto";
import type { ReactNode } from "react";
import { Card } from "@/components/display/Card";
import { formatCount } from "@/lib/format/numbers";
import { RemarkRow } from "./RemarkRow";

export function NotesCard({ job }: { job: ImportDto }): ReactNode {
  return (
    <Card title="Good to know" hasRows>
      {job.customersCreated > 0 && (
        <RemarkRow
          message="Customers that were missing are created"
          label={formatCount(job.customersCreated, "customer")}
        />
      )}
      {job.notes.map(({ message, rowCount }) => (
        <RemarkRow
          key={message}
          message={message}
          label={rowCount === null ? undefined : formatCount(rowCount, "row")}
        />
      ))}
    </Card>
  );
}
