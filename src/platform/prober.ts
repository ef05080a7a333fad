import { Platform } from 'react-native';
import TcpSockets from 'react-native-tcp-socket';
import { createTcpProber } from '../core/scanning/tcpProber';

export const phoneProber = createTcpProber(
  // 'lan' comes from our patch. Without it, Android sends probes over mobile data when Wi-Fi has no internet.
  (options) => TcpSockets.createConnection({ ...options, interface: 'lan' }, () => undefined),
  Platform.OS === 'ios' ? 32 : 64,
);
