/** Thursday, 9 AM in Chicago. */
export const TEST_START = '2027-01-07T15:00:00Z';

export class TestClock {
  private aheadMs = 0;
  private frozenMs: number | undefined;

  now() {
    return new Date(this.frozenMs ?? Date.now() + this.aheadMs);
  }

  /** Moves to an instant and keeps running. */
  jumpTo(instant: Date | string | number) {
    this.frozenMs = undefined;
    this.aheadMs = new Date(instant).getTime() - Date.now();
  }

  /** Moves to an instant and stands still, for rules that turn on an exact moment. */
  freezeAt(instant: Date | string | number) {
    this.frozenMs = new Date(instant).getTime();
  }

  advance(ms: number) {
    if (this.frozenMs === undefined) this.aheadMs += ms;
    else this.frozenMs += ms;
  }
}
