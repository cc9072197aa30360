import type { ImportMappingDto } from "@roundbook/backend/imports/dto/import-request.dto";
import type { InspectionDto } from "@roundbook/backend/imports/dto/inspection.dto";
import { type Encoding, ENCODING_LABELS, SOURCE_RULE } from "@roundbook/domain/imports";
import type { ReactNode } from "react";
import { Input } from "@/components/controls/Input";
import { toOptions } from "@/components/controls/options";
import { Select } from "@/components/controls/Select";
import { Badge } from "@/components/display/Badge";
import { Card } from "@/components/display/Card";
import { FieldFrame } from "@/components/forms/FieldFrame";
import { Grid } from "@/components/layout/Grid";
import { formatCount } from "@/lib/format/numbers";

const ENCODING_OPTIONS = toOptions(ENCODING_LABELS);

// These choices describe one reading of the file, and do not carry over to another.
const CLEARED_CHOICES = { headerRow: undefined, columns: undefined, formats: undefined };

type FileOptionsCardProps = {
  inspection: InspectionDto | undefined;
  mapping: ImportMappingDto;
  hasIds: boolean;
  onChange: (changes: ImportMappingDto) => void;
};

export function FileOptionsCard({
  inspection,
  mapping,
  hasIds,
  onChange,
}: FileOptionsCardProps): ReactNode {
  const changeReading = (changes: ImportMappingDto): void =>
    onChange({ ...CLEARED_CHOICES, ...changes });
  return (
    <Card
      title="File"
      action={inspection && <Badge label={formatCount(inspection.rowCount, "row")} />}
    >
      <Grid wideColumns={3}>
        {inspection?.sheet ? (
          <FieldFrame label="Sheet">
            <Select
              label="Sheet"
              options={inspection.sheetNames.map((name) => ({ value: name, label: name }))}
              value={inspection.sheet}
              onChange={(sheet) => changeReading({ sheet })}
            />
          </FieldFrame>
        ) : (
          <FieldFrame label="Encoding">
            <Select
              label="Encoding"
              options={ENCODING_OPTIONS}
              value={mapping.encoding ?? "utf-8"}
              onChange={(encoding) => changeReading({ encoding: encoding as Encoding })}
            />
          </FieldFrame>
        )}
        {inspection && (
          <FieldFrame label="Header row">
            <Select
              label="Header row"
              options={inspection.topRows.map(({ row, text }) => ({
                value: String(row),
                label: `Row ${row}`,
                detail: text,
              }))}
              value={String(inspection.headerRow)}
              onChange={(row) => changeReading({ headerRow: Number(row) })}
            />
          </FieldFrame>
        )}
        {inspection && hasIds && (
          <FieldFrame
            label={SOURCE_RULE.label}
            hint="The IDs match only earlier files with the same source."
          >
            <Input
              label={SOURCE_RULE.label}
              maxLength={SOURCE_RULE.maxLength}
              value={mapping.source ?? inspection.source}
              onChangeText={(source) => onChange({ source })}
            />
          </FieldFrame>
        )}
      </Grid>
    </Card>
  );
}
