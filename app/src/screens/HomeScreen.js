import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DashboardView } from '../components/home/DashboardView';
import { HomeEmptyState } from '../components/home/HomeEmptyState';
import { HomeHeader } from '../components/home/HomeHeader';
import { HomeSkeleton } from '../components/home/HomeSkeleton';
import { HomeView } from '../components/home/HomeView';
import { useSpaceEntryActions } from '../components/home/useSpaceEntryActions';
import { FloatingButton, QueryState, Screen, SegmentedControl } from '../components/ui';
import { spacing } from '../config/theme';
import { ActionSheet } from '../modals/ActionSheet';
import { useHomeQuery } from '../queries/home';

function managesProperty(spaces) {
  return spaces.some((space) => space.kind === 'property' && space.isManager);
}

/** A property's manager starts on Dashboard if they rent nowhere. Nobody else has one. */
function getView(spaces, selectedView) {
  if (!managesProperty(spaces)) return 'home';
  const isTenant = spaces.some((space) => space.role === 'tenant');
  return selectedView ?? (isTenant ? 'home' : 'dashboard');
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
  const openSheet = () => setIsSheetOpen(true);

  return (
    <Screen
      header={<HomeHeader />}
      floatingButton={
        view === 'home' && <FloatingButton label={t('home.createOrJoin')} onPress={openSheet} />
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
            <HomeView home={home} onRefresh={homeQuery.refetch} />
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
