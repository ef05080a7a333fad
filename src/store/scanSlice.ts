import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { HostResult } from '../core/results/host';
import type { ScanEvent, ScanFigures } from '../core/scanning/events';
import type { Scan } from '../core/scanning/scan';

/** The scan that runs, or ran last. It stays here after its end, which storage may have failed to note. */
interface LiveScan {
  scan: (Pick<Scan, 'id' | 'status' | 'interruptReason'> & ScanFigures) | null;
  /** In the order that they were stored. */
  hosts: HostResult[];
  currentIp: string | null;
  etaMs: number | null;
}

const initialState: LiveScan = { scan: null, hosts: [], currentIp: null, etaMs: null };

export const scanSlice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    heard(state, { payload: event }: PayloadAction<ScanEvent>) {
      if (event.type === 'running') {
        const { id, status, interruptReason, totalHosts, probedHosts, activeHosts, leftOut } = event.scan;
        return {
          ...initialState,
          hosts: event.hosts,
          scan: { id, status, interruptReason, totalHosts, probedHosts, activeHosts, leftOut },
        };
      }
      if (event.type === 'progress' && state.scan) {
        Object.assign(state.scan, event.figures);
        if (event.hosts.length > 0) state.hosts.push(...event.hosts);
        state.currentIp = event.currentIp;
        state.etaMs = event.etaMs;
      }
      if (event.type === 'ended' && event.scanId === state.scan?.id) {
        state.scan.status = event.status;
        state.scan.interruptReason = event.interruptReason;
      }
      return state;
    },
  },
});
