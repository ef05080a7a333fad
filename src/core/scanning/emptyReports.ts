/** A quicker "host unreachable" is a firewall's reject, not the system giving up on ARP. */
export const SHORTEST_REPORT_MS = 2000;

/** Learns how long this system takes to report an empty address. */
export class EmptyReports {
  private readonly sortedWaits: number[] = [];

  add(waitMs: number) {
    const longer = this.sortedWaits.findIndex((wait) => wait > waitMs);
    this.sortedWaits.splice(longer < 0 ? this.sortedWaits.length : longer, 0, waitMs);
  }

  get any() {
    return this.sortedWaits.length > 0;
  }

  get enough() {
    return this.sortedWaits.length >= 3;
  }

  /** A host that misses two ARP requests and then rejects also takes over 2 s, but less than the usual wait. */
  provesEmpty(waitMs: number): boolean {
    const median = this.sortedWaits[this.sortedWaits.length >> 1] ?? Infinity;
    return this.enough && waitMs > 0.9 * median;
  }
}
