import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { TabBar } from '../components/ui';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useUnreadMessageCount } from '../queries/messages';
import { BalancesScreen } from '../screens/BalancesScreen';
import { ChatScreen } from '../screens/ChatScreen';
import { ExpensesScreen } from '../screens/ExpensesScreen';
import { FeedScreen } from '../screens/FeedScreen';
import { RentScreen } from '../screens/RentScreen';

const Tab = createBottomTabNavigator();

const GROUP_TABS = [
  { name: 'Balances', component: BalancesScreen, icon: 'scale-balance' },
  { name: 'Expenses', component: ExpensesScreen, icon: 'receipt-text-outline' },
];
const PROPERTY_TABS = [
  ...GROUP_TABS,
  { name: 'Rent', component: RentScreen, icon: 'home-outline' },
  { name: 'Feed', component: FeedScreen, icon: 'bullhorn-outline' },
  { name: 'Chat', component: ChatScreen, icon: 'chat-outline' },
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
      {tabs.map(({ name, component, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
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
