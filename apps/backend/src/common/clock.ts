/** The source of business time. Tests and the demo company hand in their own. */
export class Clock {
  getTime(): Date {
    return new Date();
  }
}
