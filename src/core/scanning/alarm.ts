/** One timer for a whole sweep. Asking whether a moment has come books a wake-up for it if it hasn't. */
export class Alarm {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private booked = Infinity;

  constructor(private readonly wake: () => void) {}

  reached(moment: number): boolean {
    if (moment <= performance.now()) return true;
    this.book(moment);
    return false;
  }

  wakeIn(waitMs: number) {
    this.book(performance.now() + waitMs);
  }

  /** For good: nothing can be booked afterwards. */
  cancel() {
    clearTimeout(this.timer);
    this.booked = -Infinity;
  }

  private book(moment: number) {
    if (moment >= this.booked) return;
    clearTimeout(this.timer);
    this.booked = moment;
    const ring = () => {
      this.booked = Infinity;
      this.wake();
    };
    this.timer = setTimeout(ring, Math.max(1, Math.ceil(moment - performance.now())));
  }
}
