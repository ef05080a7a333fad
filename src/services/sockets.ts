/** All that a probe needs of a socket. It has no way to send data. */
export interface TcpSocket {
  on(event: 'connect', listener: () => void): unknown;
  on(event: 'error', listener: (error: unknown) => void): unknown;
  /** Closes by FIN. */
  destroy(): unknown;
}

export type SocketFactory = (options: { host: string; port: number; connectTimeout: number }) => TcpSocket;
