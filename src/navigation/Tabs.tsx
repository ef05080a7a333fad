import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/common/Icon';
import { HomeScreen } from '../screens/home/HomeScreen';
import { PortSetsScreen } from '../screens/portSets/PortSetsScreen';
import { ProjectsScreen } from '../screens/projects/ProjectsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { fonts, textSizes } from '../theme/fonts';
import { usePalette } from '../theme/usePalette';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const tab = (
  title: string,
  icon: 'home' | 'business' | 'options' | 'settings',
): BottomTabNavigationOptions => ({
  title,
  tabBarIcon: ({ focused, color }) => (
    <Icon name={focused ? icon : `${icon}-outline`} color={color} size={24} />
  ),
});

export function Tabs() {
  const { t } = useTranslation();
  const { secondary } = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: secondary,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { ...textSizes.tiny, fontFamily: fonts.strong, fontWeight: 'normal' },
        tabBarStyle: { height: 60 + bottom },
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={tab(t('tabs.home'), 'home')} />
      <Tab.Screen name="Projects" component={ProjectsScreen} options={tab(t('tabs.projects'), 'business')} />
      <Tab.Screen name="PortSets" component={PortSetsScreen} options={tab(t('tabs.portSets'), 'options')} />
      <Tab.Screen name="Settings" component={SettingsScreen} options={tab(t('tabs.settings'), 'settings')} />
    </Tab.Navigator>
  );
}
