export interface NetworkStatus {
  /** Whether Wi-Fi or a wired link is up, with or without internet. */
  connected: boolean;
  kind: 'wifi' | 'ethernet' | 'other';
  /** The phone's own IPv4 address on that link, when known. */
  address: string | null;
}

export interface NetworkService {
  status(): Promise<NetworkStatus>;
  /** Opens the page of the system settings that holds the local network permission. */
  openSettings(): Promise<void>;
}
