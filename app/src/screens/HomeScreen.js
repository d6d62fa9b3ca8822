import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DashboardView } from '../components/dashboard/DashboardView';
import { HomeEmptyState } from '../components/home/HomeEmptyState';
import { HomeHeader } from '../components/home/HomeHeader';
import { HomeSkeleton } from '../components/home/HomeSkeleton';
import { HomeView } from '../components/home/HomeView';
import { FloatingButton, QueryState, Screen, SegmentedControl } from '../components/ui';
import { spacing } from '../config/theme';
import { useSpaceEntryActions } from '../hooks/useSpaceEntryActions';
import { ActionSheet } from '../modals/ActionSheet';
import { useHomeQuery } from '../queries/home';

/** Someone who manages a property can switch views, and starts on Dashboard if they rent nowhere. */
function HomeContent({ home, onRefresh }) {
  const { t } = useTranslation();
  const [selectedView, setSelectedView] = useState(null);
  const managesProperty = home.spaces.some((space) => space.kind === 'property' && space.isManager);
  if (!managesProperty) return <HomeView home={home} onRefresh={onRefresh} />;

  const isTenant = home.spaces.some((space) => space.role === 'tenant');
  const view = selectedView ?? (isTenant ? 'home' : 'dashboard');
  const SelectedView = view === 'home' ? HomeView : DashboardView;
  return (
    <>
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
      <SelectedView home={home} onRefresh={onRefresh} />
    </>
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const homeQuery = useHomeQuery();
  const entryActions = useSpaceEntryActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (homeQuery.data?.spaces.length === 0) {
    return (
      <Screen header={<HomeHeader />} isScrollable onRefresh={homeQuery.refetch}>
        <HomeEmptyState />
      </Screen>
    );
  }

  return (
    <Screen
      header={<HomeHeader />}
      floatingButton={
        homeQuery.data && (
          <FloatingButton label={t('home.createOrJoin')} onPress={() => setIsSheetOpen(true)} />
        )
      }
    >
      <QueryState query={homeQuery} skeleton={<HomeSkeleton />}>
        {(home) => <HomeContent home={home} onRefresh={homeQuery.refetch} />}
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
