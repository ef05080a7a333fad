/** What the user records about a device. It belongs to project plus IP, so it carries across scans. */
export interface DeviceDetails {
  /** Shown in place of the looked-up name. */
  name: string | null;
  manufacturer: string | null;
  note: string | null;
  tags: string[];
  neverProbe: boolean;
}

export interface Device extends DeviceDetails {
  id: string;
  projectId: string | null;
  ip: string;
  updatedAt: number;
}

export const NO_DETAILS: DeviceDetails = {
  name: null,
  manufacturer: null,
  note: null,
  tags: [],
  neverProbe: false,
};
