import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DeviceForm } from '../core/forms/schemas';

export type TabRoutes = Record<'Home' | 'Projects' | 'PortSets' | 'Settings', undefined>;

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: undefined;
  SafetyReplay: undefined;
  NewScan: { projectId?: string; targetId?: string };
  ScanProgress: { scanId: string };
  Results: { scanId: string };
  HostDetail: { scanId: string; ip: string };
  DeviceEditor: { projectId: string | null; ip: string; field: keyof DeviceForm };
  Compare: { scanId: string };
  /** With `comparison`, the two scans are exported as their differences. */
  Export: { scanIds: string[]; comparison?: boolean };
  ProjectDetail: { projectId: string };
  ProjectEditor: { projectId?: string };
  /** With `copy`, the editor starts a new set from that one. */
  PortSetEditor: { portSetId?: string; copy?: boolean };
  ScanDefaults: undefined;
  Company: undefined;
  Paywall: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export const useStack = () => useNavigation<NativeStackNavigationProp<StackRoutes>>();
