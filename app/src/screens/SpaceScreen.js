import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useArchiveAction } from '../components/home/useArchiveAction';
import { IconButton, Screen } from '../components/ui';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { ActionSheet } from '../modals/ActionSheet';
import { SpaceTabs } from '../navigation/SpaceTabs';
import { useLastSpaceId } from '../queries/deviceValues';

const MENU_ENTRIES = [
  { routeName: 'Deposits', icon: 'safe-square-outline', tone: 'success', isPropertyOnly: true },
  { routeName: 'Maintenance', icon: 'wrench-outline', tone: 'orange', isPropertyOnly: true },
  { routeName: 'Bills', icon: 'repeat', tone: 'warning' },
  { routeName: 'Activity', icon: 'history', tone: 'purple' },
  { routeName: 'BankDetails', icon: 'bank-outline', tone: 'info' },
  { routeName: 'Import', icon: 'tray-arrow-down', tone: 'teal', isManagerOnly: true },
  { routeName: 'Export', icon: 'tray-arrow-up', tone: 'teal' },
  { routeName: 'SpaceSettings', icon: 'cog-outline', tone: 'neutral' },
];

/** The Members button and the menu in the header of a property or friend group. */
function SpaceActions() {
  const { t } = useTranslation();
  const { space, ownMember } = useCurrentSpace();
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const archiveAction = useArchiveAction();
  const openScreen = (routeName) => navigation.navigate(routeName, { spaceId: space.id });

  const actions = MENU_ENTRIES.filter((entry) => !entry.isPropertyOnly || space.kind === 'property')
    .filter((entry) => !entry.isManagerOnly || ownMember.isManager)
    .map(({ routeName, icon, tone }) => ({
      label: t(`space.menu.${routeName}`),
      icon,
      tone,
      onPress: () => openScreen(routeName),
    }));

  return (
    <>
      <IconButton
        icon="account-plus-outline"
        label={t('space.members')}
        onPress={() => openScreen('Members')}
      />
      <IconButton
        icon="dots-horizontal"
        label={t('space.more')}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={space.name}
        actions={[...actions, archiveAction]}
      />
    </>
  );
}

export function SpaceScreen() {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const [, setLastSpaceId] = useLastSpaceId();
  useEffect(() => setLastSpaceId(space.id), [setLastSpaceId, space.id]);

  return (
    <Screen
      title={space.name}
      subtitle={t('space.memberCount', { count: space.memberCount })}
      actions={<SpaceActions />}
      hasTabBar
    >
      <SpaceTabs />
    </Screen>
  );
}
