import type { Prober, ProbeReply } from '../../services/prober';
import type { SocketFactory, TcpSocket } from '../../services/sockets';
import { errorText } from '../async';
import { isPrivateAddress } from '../targets/addresses';
import { readSocketError } from './socketErrors';

/** How long after the socket's own timeout the prober gives up on hearing from it. */
const WATCHDOG_MS = 250;

/** The one place where sockets are opened. A probe is a connect and an immediate close. */
export function createTcpProber(connect: SocketFactory, maxPendingSockets = 64): Prober {
  return {
    maxPendingSockets,
    probe: ({ ip, port, waitMs }, signal) =>
      new Promise((resolve) => {
        if (!isPrivateAddress(ip)) throw new Error(`Refused to probe ${ip}: not a private or local address`);
        const began = performance.now();
        const elapsed = () => performance.now() - began;
        let socket: TcpSocket | undefined;

        const settle = (reply: ProbeReply) => {
          clearTimeout(watchdog);
          signal.removeEventListener('abort', giveUp);
          resolve(reply);
          // A second error can follow the first.
          const open = socket;
          socket = undefined;
          open?.destroy();
        };
        const giveUp = () => settle({ outcome: 'timeout', elapsedMs: elapsed() });
        const fail = (error: unknown) => settle(readSocketError(errorText(error), elapsed()));
        const watchdog = setTimeout(giveUp, waitMs + WATCHDOG_MS);

        if (signal.aborted) return giveUp();
        signal.addEventListener('abort', giveUp);
        try {
          socket = connect({ host: ip, port, connectTimeout: waitMs });
          socket.on('error', fail);
          socket.on('connect', () => settle({ outcome: 'open', elapsedMs: elapsed() }));
        } catch (error) {
          fail(error);
        }
      }),
  };
}
