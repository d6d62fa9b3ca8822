import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LeaveSpaceRow } from '../components/members/LeaveSpaceRow';
import { DeleteSpaceRow } from '../components/spaces/DeleteSpaceRow';
import { ManagementSection } from '../components/spaces/ManagementSection';
import { RentAccountSection } from '../components/spaces/RentAccountSection';
import { SpaceDetails } from '../components/spaces/SpaceDetails';
import { RowGroup, Screen } from '../components/ui';
import { spacing } from '../config/theme';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { invalidateForEvent } from '../services/invalidation';

export function SpaceSettingsScreen() {
  const { t } = useTranslation();
  const { space, ownMember } = useCurrentSpace();

  return (
    <Screen
      title={t('spaceSettings.title')}
      subtitle={space.name}
      isScrollable
      onRefresh={() => invalidateForEvent({ type: 'space.changed', spaceId: space.id })}
    >
      <>
        <SpaceDetails space={space} />
        {space.kind === 'property' && <RentAccountSection space={space} />}
        <ManagementSection />
        <RowGroup style={styles.destructiveRows}>
          <LeaveSpaceRow />
          {ownMember.isManager && <DeleteSpaceRow />}
        </RowGroup>
      </>
    </Screen>
  );
}

const styles = StyleSheet.create({
  destructiveRows: { marginTop: spacing.sm },
});
