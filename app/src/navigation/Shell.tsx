import type {AppRole} from '@physio/contract';
import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {NavigationContainer, useIsFocused} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, type ComponentType, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {TabBar} from '@/components/kit';
import {useReminderTaps} from '@/hooks/inbox/useReminderTaps';
import {useChatWatch} from '@/hooks/useChatWatch';
import {linkingFor} from './linking';
import {useNavigationTheme} from './navigationTheme';
import {tabRouteName, type Routes} from './routes';
import {SCREENS, SHELLS, TAB_ICONS} from './shells';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();
const NO_HEADER = {headerShown: false};

function TabStack({names}: {names: (keyof Routes)[]}): ReactElement {
  // In a browser, the keyboard would still reach a tab that lies behind.
  const look = useIsFocused() ? 'flex-1' : 'flex-1 web:invisible';
  return (
    <View className={look}>
      <Stack.Navigator screenOptions={NO_HEADER}>
        {names.map(name => (
          <Stack.Screen
            key={name}
            name={name}
            component={SCREENS[name] as ComponentType}
          />
        ))}
      </Stack.Navigator>
    </View>
  );
}

interface Props {
  role: AppRole;
  /** The user has just finished onboarding. */
  isNew: boolean;
}

/** One role's tabs, each with its own stack. */
export function Shell({role, isNew}: Props): ReactElement {
  const {t} = useTranslation(['home', 'chat']);
  const unread = useChatWatch();
  const theme = useNavigationTheme();
  const {tabs, opensOn, afterOnboarding, pushed} = SHELLS[role];
  const reminderTaps = useReminderTaps();
  const linking = useMemo(() => linkingFor(SHELLS[role]), [role]);

  return (
    <NavigationContainer
      {...reminderTaps}
      theme={theme}
      linking={linking}
      documentTitle={{enabled: false}}>
      <Tabs.Navigator
        initialRouteName={tabRouteName(isNew ? afterOnboarding : opensOn)}
        backBehavior="initialRoute"
        screenOptions={NO_HEADER}
        tabBar={props => <TabBar {...props} />}>
        {tabs.map(tab => {
          const TabIcon = TAB_ICONS[tab];
          const count = tab === 'Chat' ? unread : 0;
          return (
            <Tabs.Screen
              key={tab}
              name={tabRouteName(tab)}
              options={{
                title: t(`tabs.${tab}`),
                ...(count > 0 && {
                  tabBarBadge: count,
                  tabBarAccessibilityLabel: t('chat:tab', {count}),
                }),
                tabBarIcon: ({color, size}) => (
                  <TabIcon color={color} size={size} />
                ),
              }}>
              {() => <TabStack names={[tab, ...pushed]} />}
            </Tabs.Screen>
          );
        })}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
