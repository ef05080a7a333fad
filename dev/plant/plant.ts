import { EventEmitter, once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import type { NetworkStatus } from '../../src/services/network';
import type { SocketFactory, TcpSocket } from '../../src/services/sockets';
import { nodeSockets } from '../node/sockets';
import type { Conditions } from './conditions';
import { demoDevice, onDemoLink } from './devices';

const LOOPBACK = '127.0.0.1';
const ARP_WAIT_MS = 3070;

type Fate = { afterMs: number } & ({ error: string } | { lands: 'open' | 'closed' });

const SILENCE = { afterMs: Infinity, error: 'connect timed out' };

function fateOf(ip: string, port: number, conditions: Conditions): Fate {
  if (conditions.networkDown) return { afterMs: 0, error: 'connect ENETUNREACH' };
  if (conditions.permissionDenied) return { afterMs: 0, error: 'No route to host' };
  const device = conditions.radioShadow ? undefined : demoDevice(ip, Boolean(conditions.laterVisit));
  if (!device) return onDemoLink(ip) ? { afterMs: ARP_WAIT_MS, error: 'connect EHOSTUNREACH' } : SILENCE;
  const afterMs = device.delayMs ?? 2;
  if (device.open.includes(port)) return { afterMs, lands: 'open' };
  if (device.others === 'reject') return { afterMs, error: 'connect EHOSTUNREACH' };
  return device.others === 'drop' ? SILENCE : { afterMs, lands: 'closed' };
}

export const demoNetwork = ({ networkDown, otherAddress }: Conditions): NetworkStatus =>
  networkDown
    ? { connected: false, kind: 'other', address: null }
    : { connected: true, kind: 'wifi', address: otherAddress ? '192.168.1.201' : '192.168.1.200' };

/** Starts the plant's listener. Its sockets connect to 127.0.0.1 or to nothing, whatever address they are given. */
export async function startDemoPlant(): Promise<(conditions: () => Conditions) => SocketFactory> {
  const listener = createServer((socket) =>
    socket
      .on('error', () => undefined)
      .resume()
      .unref(),
  );
  await once(listener.listen(0, LOOPBACK).unref(), 'listening');
  const open = (listener.address() as AddressInfo).port;
  // The near end of a connection is a port that refuses, and that no other program can take.
  const holder = connect({ host: LOOPBACK, port: open, localAddress: LOOPBACK });
  await once(holder, 'connect');
  const ports = { open, closed: (holder.unref().address() as AddressInfo).port };

  return (conditions) =>
    ({ host, port, connectTimeout }) => {
      const natural = fateOf(host, port, conditions());
      const fate = natural.afterMs < connectTimeout ? natural : { ...SILENCE, afterMs: connectTimeout };
      const events = new EventEmitter();
      let socket: TcpSocket | undefined;
      const timer = setTimeout(() => {
        if ('error' in fate) return void events.emit('error', new Error(fate.error));
        socket = nodeSockets({ host: LOOPBACK, port: ports[fate.lands], connectTimeout });
        socket.on('connect', () => events.emit('connect'));
        socket.on('error', (error) => events.emit('error', error));
      }, fate.afterMs);
      return Object.assign(events, {
        destroy() {
          clearTimeout(timer);
          socket?.destroy();
        },
      });
    };
}
