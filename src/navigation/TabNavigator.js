import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { useGetInboxSummaryQuery } from '../api/generated/endpoints';
import { BotIcon, MenuIcon, MessageCircleIcon } from '../components/icons';
import { tabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  const { t } = useTranslation();
  const { unreadCount } = useGetInboxSummaryQuery(undefined, {
    selectFromResult: ({ data }) => ({ unreadCount: data?.unreadCount ?? 0 }),
  });
  const { inbox, bot, more } = tabRoutes;

  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name={inbox.name}
        component={inbox.component}
        options={{
          title: t('tabs.inbox'),
          tabBarIcon: MessageCircleIcon,
          tabBarBadge: unreadCount,
          tabBarAccessibilityLabel:
            unreadCount > 0 ? t('tabs.inboxWithUnread', { count: unreadCount }) : undefined,
        }}
      />
      <Tab.Screen
        name={bot.name}
        component={bot.component}
        options={{ title: t('tabs.bot'), tabBarIcon: BotIcon, isRaised: true }}
      />
      <Tab.Screen
        name={more.name}
        component={more.component}
        options={{ title: t('tabs.more'), tabBarIcon: MenuIcon }}
      />
    </Tab.Navigator>
  );
}
