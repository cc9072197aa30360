import { calculateMean, sumAndRound } from "@roundbook/domain/figures";
import type { Money } from "@roundbook/domain/money";

/** The rows of one figure that share `key`: their number and the unrounded sum of their values. */
export type GroupTotal = { key: string; rowCount: number; total: string };

/** One figure by group. Without a `key`, each method covers all groups. */
export class FigureTotals {
  private readonly groupsByKey: Map<string, GroupTotal[]>;

  constructor(readonly groups: GroupTotal[]) {
    this.groupsByKey = new Map(groups.map((group) => [group.key, [group]]));
  }

  getCount(key?: string): number {
    return this.selectGroups(key).reduce((count, group) => count + group.rowCount, 0);
  }

  getSum(key?: string): Money {
    return sumAndRound(this.selectGroups(key).map((group) => group.total));
  }

  /** Null when there are no rows. */
  getOptionalSum(key?: string): Money | null {
    return this.getCount(key) === 0 ? null : this.getSum(key);
  }

  getMean(key?: string): number | null {
    const total = this.selectGroups(key).reduce((sum, group) => sum + Number(group.total), 0);
    return calculateMean(total, this.getCount(key));
  }

  private selectGroups(key: string | undefined): GroupTotal[] {
    return key === undefined ? this.groups : (this.groupsByKey.get(key) ?? []);
  }
}
