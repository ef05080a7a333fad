import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { usePremiumChecks } from '../hooks/usePremiumChecks';
import { useScanEffects } from '../hooks/useScanEffects';
import { useSettings } from '../providers/SettingsProvider';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PortSetEditorScreen } from '../screens/portSets/PortSetEditorScreen';
import { PaywallScreen } from '../screens/premium/PaywallScreen';
import { ProjectDetailScreen } from '../screens/projects/ProjectDetailScreen';
import { ProjectEditorScreen } from '../screens/projects/ProjectEditorScreen';
import { DeviceEditorScreen } from '../screens/results/DeviceEditorScreen';
import { HostDetailScreen } from '../screens/results/HostDetailScreen';
import { ResultsScreen } from '../screens/results/ResultsScreen';
import { NewScanScreen } from '../screens/scan/NewScanScreen';
import { ScanProgressScreen } from '../screens/scan/ScanProgressScreen';
import { CompanyScreen } from '../screens/settings/CompanyScreen';
import { ScanDefaultsScreen } from '../screens/settings/ScanDefaultsScreen';
import { usePalette } from '../theme/usePalette';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

export function AppStack() {
  const [{ safetyAccepted }] = useSettings();
  const { dark, page, card, text, divider, tones } = usePalette();
  const reducedMotion = useReducedMotion();
  useScanEffects();
  usePremiumChecks();

  const base = dark ? DarkTheme : DefaultTheme;
  const colors = { ...base.colors, background: page, card, text, border: divider, primary: tones.action.ink };
  return (
    <NavigationContainer theme={{ ...base, colors }} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: reducedMotion ? 'none' : 'default' }}>
        {safetyAccepted ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="NewScan" component={NewScanScreen} />
            <Stack.Screen name="ScanProgress" component={ScanProgressScreen} />
            <Stack.Screen name="Results" component={ResultsScreen} />
            <Stack.Screen name="HostDetail" component={HostDetailScreen} />
            <Stack.Screen name="DeviceEditor" component={DeviceEditorScreen} />
            <Stack.Screen name="Compare" component={CompareScreen} />
            <Stack.Screen name="Export" component={ExportScreen} />
            <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
            <Stack.Screen name="ProjectEditor" component={ProjectEditorScreen} />
            <Stack.Screen name="PortSetEditor" component={PortSetEditorScreen} />
            <Stack.Screen name="ScanDefaults" component={ScanDefaultsScreen} />
            <Stack.Screen name="Company" component={CompanyScreen} />
            <Stack.Screen name="SafetyReplay" component={OnboardingScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
