import { Clock } from "../src/common/clock.ts";

/** A clock that runs at normal speed from any chosen time. */
export class AdjustableClock extends Clock {
  private offsetMs = 0;

  override getTime(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(time: Date | string): void {
    this.offsetMs = new Date(time).getTime() - Date.now();
  }

  resetTime(): void {
    this.offsetMs = 0;
  }
}
