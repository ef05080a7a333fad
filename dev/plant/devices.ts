interface DemoDevice {
  name?: string;
  open: number[];
  /** What its other ports do. They refuse unless a firewall drops or rejects for them. */
  others?: 'drop' | 'reject';
  delayMs?: number;
}

/** A bottling line in 192.168.1.0/24, by last number. */
const FIRST_VISIT: Record<string, DemoDevice | undefined> = {
  1: { name: 'router', open: [80, 443] },
  2: { name: 'switch-cab4', open: [22, 80, 443] },
  10: { name: 'plc-steam', open: [502] },
  11: { name: 'plc-filler', open: [102, 80, 443, 4840] },
  12: { open: [102] },
  13: { name: 'plc-palletiser', open: [44818, 80] },
  17: { open: [9600, 44818] },
  21: { open: [] },
  22: { open: [] },
  31: { open: [502, 80], delayMs: 15 },
  32: { open: [502, 80], delayMs: 15 },
  40: { name: 'rtu-substation', open: [2404, 20000], delayMs: 40 },
  41: { name: 'meter-main', open: [502], delayMs: 25 },
  60: { name: 'cam-labeller.local', open: [80, 554] },
  77: { open: [502, 80, 4001], delayMs: 250 },
  100: { name: 'scada-01', open: [4840, 3389], others: 'drop' },
  101: { name: 'hmi-filler', open: [102, 5900], others: 'drop' },
  150: { name: 'historian', open: [443, 1883, 1433], others: 'drop' },
  180: { name: 'edge-gateway', open: [1883], others: 'reject' },
  200: { open: [] },
};

const LATER_VISIT: typeof FIRST_VISIT = {
  ...FIRST_VISIT,
  10: { open: [502, 80] },
  11: { open: [102, 80, 443] },
  41: undefined,
  88: { name: 'sensor-hub.local', open: [1883] },
};

export const onDemoLink = (ip: string) => ip.startsWith('192.168.1.') || ip.includes(':');

export function demoDevice(ip: string, laterVisit: boolean): DemoDevice | undefined {
  if (ip === 'fd00::1') return { name: 'router', open: [80, 443] };
  // A proxy answers for all of 10.99.0.0/16.
  if (ip.startsWith('10.99.')) return { open: ip === '10.99.0.7' ? [80, 502] : [80] };
  return (laterVisit ? LATER_VISIT : FIRST_VISIT)[ip.replace('192.168.1.', '')];
}
