import { EventEmitter } from 'node:events';
import { beforeEach, expect, test, vi } from 'vitest';

// The socket library's own JavaScript runs here. Only the native side is played.
const native = new EventEmitter();
const TcpSockets = {
  connect: vi.fn(),
  destroy: vi.fn((id) => native.emit('close', { id })),
  hasLanNetwork: vi.fn(),
};
const system = { type: '', ip: '' };

vi.doMock('react-native', () => ({
  Platform: { OS: 'android' },
  NativeModules: { TcpSockets },
  NativeEventEmitter: class {
    addListener(name, listener) {
      native.on(name, listener);
      return { remove: () => native.off(name, listener) };
    }
  },
}));
// Its index mixes two module formats, which only Metro accepts.
vi.doMock('react-native-tcp-socket', async () => {
  const { default: Socket } = await import('react-native-tcp-socket/src/Socket');
  return { default: { createConnection: (...args) => new Socket().connect(...args) } };
});
vi.doMock('expo-linking', () => ({ openSettings: vi.fn() }));
vi.doMock('expo-network', () => ({
  NetworkStateType: { WIFI: 'WIFI', ETHERNET: 'ETHERNET' },
  getNetworkStateAsync: async () => ({ type: system.type, isInternetReachable: false }),
  getIpAddressAsync: async () => system.ip,
}));
const { phoneProber } = await import('../../src/platform/prober');
const { phoneNetwork } = await import('../../src/platform/network');

beforeEach(() => void vi.clearAllMocks());

test.each([
  ['connect', { connection: {} }, 'open'],
  ['error', { error: 'Connection refused' }, 'closed'],
  ['error', {}, 'unknown'],
])('a native %s event %j gives %s, one close and no listener left', async (event, details, outcome) => {
  const reply = phoneProber.probe({ ip: '10.0.0.5', port: 502, waitMs: 800 }, new AbortController().signal);
  const [[id, ...call]] = TcpSockets.connect.mock.calls;
  expect(call).toEqual([
    '10.0.0.5',
    502,
    { host: '10.0.0.5', port: 502, connectTimeout: 800, interface: 'lan' },
  ]);
  native.emit(event, { id, ...details });
  expect((await reply).outcome).toBe(outcome);
  expect(TcpSockets.destroy.mock.calls).toEqual([[id]]);
  expect(native.eventNames()).toEqual([]);
});

test.each([
  ['WIFI', '10.0.0.7', false, { connected: true, kind: 'wifi', address: '10.0.0.7' }],
  ['CELLULAR', '10.0.0.7', false, { connected: true, address: '10.0.0.7' }],
  ['CELLULAR', '0.0.0.0', true, { connected: true, address: null }],
  ['ETHERNET', '0.0.0.0', false, { connected: true, kind: 'ethernet' }],
  ['CELLULAR', '0.0.0.0', false, { connected: false }],
])('default network %s, address %s, other LAN %s', async (type, ip, lan, expected) => {
  Object.assign(system, { type, ip });
  TcpSockets.hasLanNetwork.mockResolvedValue(lan);
  expect(await phoneNetwork.status()).toMatchObject(expected);
});
