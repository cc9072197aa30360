import type { ReactNode } from "react";
import { isCreation } from "@/lib/offline/outbox-item";
import { formatWorkLogText, toWorkLogValues } from "../../work-logs/work-log-values";
import { isTargetUnavailable } from "../refused-change";
import { ContactCorrection } from "./ContactCorrection";
import { CustomerCorrection } from "./CustomerCorrection";
import { EventCorrection } from "./EventCorrection";
import type { CorrectionProps } from "./use-correction-form";
import { VisitCorrection } from "./VisitCorrection";
import { WorkLogCorrection } from "./WorkLogCorrection";

/** The form for a refused change's kind of record. */
export function CorrectionSheet(props: CorrectionProps): ReactNode {
  const { item, write } = props.change;
  const { record } = write;
  if (!record) return null;
  switch (record.resource) {
    case "customer":
      return <CustomerCorrection {...props} customer={record.fields} />;
    case "contact":
      return <ContactCorrection {...props} contact={record.fields} />;
    case "event":
      return <EventCorrection {...props} event={record.fields} />;
    case "visit": {
      const visit = record.fields;
      const customer = { id: visit.customerId, name: visit.customerName };
      return <VisitCorrection {...props} values={visit} initialCustomer={customer} visit={visit} />;
    }
    case "workLog": {
      const log = record.fields;
      const isEventUnavailable = isCreation(item) && isTargetUnavailable(item);
      if (!isEventUnavailable) return <WorkLogCorrection {...props} log={log} />;
      return (
        <VisitCorrection
          {...props}
          values={{ visitedAt: log.occurredAt, summary: formatWorkLogText(toWorkLogValues(log)) }}
          initialCustomer={{ id: log.customerId ?? "", name: log.customerName ?? "" }}
        />
      );
    }
  }
}
