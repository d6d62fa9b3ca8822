import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddExpenseButton } from '../components/expenses/AddExpenseButton';
import { DashboardView } from '../components/dashboard/DashboardView';
import { AttentionList } from '../components/home/AttentionList';
import { HomeView, listActiveSpaces } from '../components/home/HomeView';
import { useAttentionItems } from '../components/home/useAttentionItems';
import {
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  QueryState,
  RowGroup,
  Screen,
  ScreenHeader,
  SegmentedControl,
  Wordmark,
} from '../components/ui';
import {
  SkeletonGroup,
  SkeletonHeading,
  SkeletonRows,
  SkeletonSummary,
} from '../components/ui/skeletons';
import { spacing } from '../config/theme';
import { useProfile } from '../hooks/useProfile';
import { ActionSheet } from '../modals/ActionSheet';
import { useLastSpaceId } from '../queries/deviceValues';
import { useHomeQuery } from '../queries/home';
import { useUnreadNotificationCount } from '../queries/notifications';

/** The three ways to get a property or a group, in the shape of ActionSheet's `actions`. */
function useSpaceEntryActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return [
    {
      label: t('home.createProperty'),
      description: t('home.createPropertyDescription'),
      icon: 'home-plus-outline',
      tone: 'success',
      onPress: () => navigation.navigate('CreateProperty'),
    },
    {
      label: t('home.joinWithCode'),
      description: t('home.joinWithCodeDescription'),
      icon: 'key-outline',
      tone: 'info',
      onPress: () => navigation.navigate('Join'),
    },
    {
      label: t('home.newFriendGroup'),
      description: t('home.newFriendGroupDescription'),
      icon: 'account-group-outline',
      tone: 'purple',
      onPress: () => navigation.navigate('CreateGroup'),
    },
  ];
}

function HomeEmptyState() {
  const { t } = useTranslation();
  const name = useProfile().displayName;
  const actions = useSpaceEntryActions();
  const attentionItems = useAttentionItems({ spaces: [], attentionItems: [] });

  return (
    <>
      <AttentionList items={attentionItems} />
      <EmptyState
        illustration="home"
        title={t('home.empty.title', { name })}
        message={t('home.empty.message')}
      />
      <RowGroup>
        {actions.map(({ label, description, icon, tone, onPress }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            leading={<IconTile icon={icon} tone={tone} />}
            onPress={onPress}
            hasChevron
          />
        ))}
      </RowGroup>
    </>
  );
}

function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadNotificationCount();
  return (
    <IconButton
      icon="bell-outline"
      label={count > 0 ? t('inbox.openUnread', { count }) : t('inbox.title')}
      hasBadge={count > 0}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}

function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenHeader
      leading={<Wordmark />}
      actions={
        <>
          <InboxButton />
          <IconButton
            icon="cog-outline"
            label={t('home.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    />
  );
}

function HomeSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonSummary />
      <SkeletonHeading />
      <SkeletonRows rowCount={2} />
      <SkeletonHeading />
      <SkeletonRows rowCount={1} />
    </SkeletonGroup>
  );
}

function managesProperty(spaces) {
  return spaces.some((space) => space.kind === 'property' && space.isManager);
}

/** A property's manager starts on Dashboard if they rent nowhere. Nobody else has one. */
function getView(spaces, selectedView) {
  if (!managesProperty(spaces)) return 'home';
  const isTenant = spaces.some((space) => space.role === 'tenant');
  return selectedView ?? (isTenant ? 'home' : 'dashboard');
}

/** Opens the last used space, or else the first. The form can switch to another. */
function HomeAddExpenseButton({ activeSpaces }) {
  const [lastSpaceId] = useLastSpaceId();
  const space = activeSpaces.find(({ id }) => id === lastSpaceId) ?? activeSpaces[0];
  return <AddExpenseButton spaceId={space.id} canSwitchSpace />;
}

export function HomeScreen() {
  const { t } = useTranslation();
  const homeQuery = useHomeQuery();
  const entryActions = useSpaceEntryActions();
  const [selectedView, setSelectedView] = useState(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const spaces = homeQuery.data?.spaces;

  if (spaces?.length === 0) {
    return (
      <Screen header={<HomeHeader />} isScrollable onRefresh={homeQuery.refetch}>
        <HomeEmptyState />
      </Screen>
    );
  }

  const view = spaces && getView(spaces, selectedView);
  const activeSpaces = listActiveSpaces(spaces ?? []);
  const openSheet = () => setIsSheetOpen(true);

  return (
    <Screen
      header={<HomeHeader />}
      floatingButton={
        view === 'home' &&
        activeSpaces.length > 0 && <HomeAddExpenseButton activeSpaces={activeSpaces} />
      }
    >
      {spaces && managesProperty(spaces) && (
        <SegmentedControl
          variant="surface"
          label={t('home.viewSwitch')}
          options={[
            { value: 'home', label: t('home.homeView') },
            { value: 'dashboard', label: t('home.dashboardView') },
          ]}
          value={view}
          onChange={setSelectedView}
          style={styles.viewSwitch}
        />
      )}
      <QueryState query={homeQuery} skeleton={<HomeSkeleton />}>
        {(home) =>
          view === 'home' ? (
            <HomeView home={home} onRefresh={homeQuery.refetch} onCreateOrJoin={openSheet} />
          ) : (
            <DashboardView home={home} onRefresh={homeQuery.refetch} onCreateOrJoin={openSheet} />
          )
        }
      </QueryState>
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('home.createOrJoin')}
        actions={entryActions}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewSwitch: { marginHorizontal: spacing.screen, marginBottom: spacing.md },
});
