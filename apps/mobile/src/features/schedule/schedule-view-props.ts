import type { IsoDate } from "@roundbook/domain/dates";
import type { PendingEvent } from "../events/event-queries";

export type ScheduleViewProps = {
  /** The selected day. */
  date: IsoDate;
  /** The selected day's week, or its month in whole weeks. */
  days: IsoDate[];
  events: PendingEvent[];
  /** Whose schedule this is. */
  personId: string;
  now: Date;
  onSelectDay: (day: IsoDate) => void;
};
