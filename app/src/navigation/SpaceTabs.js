import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { TabBar } from '../components/ui';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useUnreadMessageCount } from '../queries/messages';

const Tab = createBottomTabNavigator();

const GROUP_TABS = [
  {
    name: 'Balances',
    getComponent: () => require('../screens/BalancesScreen').BalancesScreen,
    icon: 'scale-balance',
  },
  {
    name: 'Expenses',
    getComponent: () => require('../screens/ExpensesScreen').ExpensesScreen,
    icon: 'receipt-text-outline',
  },
];
const PROPERTY_TABS = [
  ...GROUP_TABS,
  {
    name: 'Rent',
    getComponent: () => require('../screens/RentScreen').RentScreen,
    icon: 'home-outline',
  },
  {
    name: 'Feed',
    getComponent: () => require('../screens/FeedScreen').FeedScreen,
    icon: 'bullhorn-outline',
  },
  {
    name: 'Chat',
    getComponent: () => require('../screens/ChatScreen').ChatScreen,
    icon: 'chat-outline',
  },
];

function Tabs({ tabs, badges = {} }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  return (
    <Tab.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabs.map(({ name, getComponent, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          initialParams={{ spaceId: space.id }}
          options={{
            title: t(`space.tabs.${name}`),
            tabBarIconName: icon,
            tabBarBadge: badges[name] || undefined,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

function PropertyTabs() {
  const { space } = useCurrentSpace();
  const unreadCount = useUnreadMessageCount(space.id);
  return <Tabs tabs={PROPERTY_TABS} badges={{ Chat: unreadCount }} />;
}

export function SpaceTabs() {
  const { space } = useCurrentSpace();
  return space.kind === 'property' ? <PropertyTabs /> : <Tabs tabs={GROUP_TABS} />;
}
