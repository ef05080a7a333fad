import { openSettings } from 'expo-linking';
import { getIpAddressAsync, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { NativeModules, Platform } from 'react-native';
import type { NetworkService } from '../services/network';

const NO_ADDRESS = '0.0.0.0';

/** Added to the socket library by our patch. */
const hasLanNetwork = async (): Promise<boolean> =>
  Platform.OS === 'android' && NativeModules.TcpSockets.hasLanNetwork();

export const phoneNetwork: NetworkService = {
  // The type describes only the default network, which is mobile data on a plant's Wi-Fi without internet.
  async status() {
    const [{ type }, ip] = await Promise.all([
      getNetworkStateAsync(),
      getIpAddressAsync().catch(() => NO_ADDRESS),
    ]);
    const kind =
      type === NetworkStateType.WIFI ? 'wifi' : type === NetworkStateType.ETHERNET ? 'ethernet' : 'other';
    const address = ip && ip !== NO_ADDRESS ? ip : null;
    return { connected: kind !== 'other' || address !== null || (await hasLanNetwork()), kind, address };
  },
  openSettings,
};
