import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AskScreen } from '@/app/ask/ask-screen';
import { SessionHistoryScreen } from '@/app/history/session-history-screen';
import { PathScreen } from '@/app/path/path-screen';
import { LearnerSettingsScreen } from '@/app/settings/learner-settings-screen';
import { Icon, type IconName } from '@/components/ui/icon';
import { useOfflinePrefetch } from '@/hooks/use-offline-prefetch';
import { useTextStyle } from '@/hooks/use-text-style';
import { useTheme } from '@/hooks/use-theme';
import { playTapHaptic } from '@/lib/haptics';

import { LearnerTabs } from './navigators';
import type { LearnerTabParamList } from './routes';
import { renderTabSafetyLayout } from './safety-layouts';

const TAB_BAR_HEIGHT = 66;

const TABS = {
  Ask: { labelKey: 'tabs.ask', icon: 'sparkles-outline', focusedIcon: 'sparkles' },
  Path: { labelKey: 'tabs.path', icon: 'map-outline', focusedIcon: 'map' },
  History: { labelKey: 'tabs.history', icon: 'time-outline', focusedIcon: 'time' },
  Settings: { labelKey: 'tabs.settings', icon: 'settings-outline', focusedIcon: 'settings' },
} as const satisfies Record<
  keyof LearnerTabParamList,
  { labelKey: string; icon: IconName; focusedIcon: IconName }
>;

export function LearnerTabNavigator(): ReactElement {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const labelStyle = useTextStyle('label');
  useOfflinePrefetch();

  return (
    <LearnerTabs.Navigator
      screenListeners={{ tabPress: playTapHaptic }}
      screenOptions={({ route }) => {
        const { labelKey, icon, focusedIcon } = TABS[route.name];
        return {
          headerShown: false,
          title: t(labelKey),
          tabBarAccessibilityLabel: t(labelKey),
          tabBarActiveTintColor: colors.primaryText,
          tabBarInactiveTintColor: colors.muted,
          tabBarLabelPosition: 'below-icon',
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: { fontWeight: 'normal', ...labelStyle },
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 4 },
          tabBarIconStyle: { width: 56, height: 32 },
          tabBarIcon: ({ focused }) => (
            <View
              className={`h-8 w-14 items-center justify-center rounded-2xl ${focused ? 'bg-primaryTint' : 'bg-transparent'}`}
            >
              <Icon
                name={focused ? focusedIcon : icon}
                size={22}
                color={focused ? 'primaryText' : 'muted'}
              />
            </View>
          ),
        };
      }}
    >
      <LearnerTabs.Screen name="Ask" component={AskScreen} />
      <LearnerTabs.Group screenLayout={renderTabSafetyLayout}>
        <LearnerTabs.Screen name="Path" component={PathScreen} />
        <LearnerTabs.Screen name="History" component={SessionHistoryScreen} />
        <LearnerTabs.Screen name="Settings" component={LearnerSettingsScreen} />
      </LearnerTabs.Group>
    </LearnerTabs.Navigator>
  );
}
