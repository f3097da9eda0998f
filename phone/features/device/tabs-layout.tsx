import { Tabs } from 'expo-router/js-tabs';
import Bell from 'lucide-react-native/icons/bell';
import Calculator from 'lucide-react-native/icons/calculator';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FONTS, TYPE_SCALE, useTheme } from '../../ui/theme.ts';

const TABS = [
  { route: 'index', label: 'home', Icon: House },
  { route: 'alerts', label: 'alerts', Icon: Bell },
  { route: 'calculator', label: 'calculator', Icon: Calculator },
  { route: 'settings', label: 'settings', Icon: Settings },
] as const;

const TAB_BAR_HEIGHT = 64;
const ICON_SIZE = 22;

export function TabsLayout(): ReactNode {
  const { t } = useTranslation('device');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          ...TYPE_SCALE.caption,
          fontFamily: FONTS.semibold,
          fontWeight: 'normal',
        },
        // Four labels cannot grow within 320 points. iOS shows a large label on a long press.
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ route, label, Icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`tabs.${label}`),
            tabBarIcon: ({ color, focused }) => (
              <Icon color={color} size={ICON_SIZE} strokeWidth={focused ? 2.5 : 1.75} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
