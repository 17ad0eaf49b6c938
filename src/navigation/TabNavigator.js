import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { useGetInboxSummaryQuery, useGetOrderSummaryQuery } from '../api/generated/endpoints';
import {
  BotIcon,
  CalendarDaysIcon,
  MenuIcon,
  MessageCircleIcon,
  ShoppingBagIcon,
} from '../components/icons';
import { tabRoutes } from './routes';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  const { t } = useTranslation();
  const { unreadCount } = useGetInboxSummaryQuery(undefined, {
    selectFromResult: ({ data }) => ({ unreadCount: data?.unreadCount ?? 0 }),
  });
  const { receiptCount } = useGetOrderSummaryQuery(undefined, {
    selectFromResult: ({ data }) => ({ receiptCount: data?.toCheckCount ?? 0 }),
  });
  const { inbox, orders, bot, agenda, more } = tabRoutes;

  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
    >
      <Tab.Screen
        name={inbox.name}
        getComponent={inbox.getComponent}
        options={{
          title: t('tabs.inbox'),
          tabBarIcon: MessageCircleIcon,
          tabBarBadge: unreadCount,
          tabBarAccessibilityLabel:
            unreadCount > 0 ? t('tabs.inboxWithUnread', { count: unreadCount }) : undefined,
        }}
      />
      <Tab.Screen
        name={orders.name}
        getComponent={orders.getComponent}
        options={{
          title: t('orders:title'),
          tabBarIcon: ShoppingBagIcon,
          tabBarBadge: receiptCount,
          tabBarAccessibilityLabel:
            receiptCount > 0 ? t('orders:tabWithReceipts', { count: receiptCount }) : undefined,
        }}
      />
      <Tab.Screen
        name={bot.name}
        getComponent={bot.getComponent}
        options={{ title: t('tabs.bot'), tabBarIcon: BotIcon, isRaised: true }}
      />
      <Tab.Screen
        name={agenda.name}
        getComponent={agenda.getComponent}
        options={{ title: t('agenda:segments.agenda'), tabBarIcon: CalendarDaysIcon }}
      />
      <Tab.Screen
        name={more.name}
        getComponent={more.getComponent}
        options={{ title: t('tabs.more'), tabBarIcon: MenuIcon }}
      />
    </Tab.Navigator>
  );
}
