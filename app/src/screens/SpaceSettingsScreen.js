import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LeaveSpaceRow } from '../components/members/LeaveSpaceRow';
import { MemberAvatar } from '../components/members/MemberAvatar';
import { getRoleLabel } from '../components/members/memberRoles';
import { DeleteSpaceRow } from '../components/spaces/DeleteSpaceRow';
import { RentAccountSection } from '../components/spaces/RentAccountSection';
import { getTimeZoneLabel } from '../components/spaces/timeZones';
import { TransferManagementRow } from '../components/spaces/TransferManagementRow';
import { DetailRow, ListRow, RowGroup, Screen, SectionHeader, Text } from '../components/ui';
import { spacing } from '../config/theme';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { invalidateForEvent } from '../services/invalidation';

function SpaceDetails({ space }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const isProperty = space.kind === 'property';
  const reminderText =
    space.reminderLeadDays === 0
      ? t('spaceSettings.reminderOnDueDate')
      : t('spaceSettings.reminderValue', { count: space.reminderLeadDays });

  return (
    <>
      <SectionHeader
        title={t('spaceSettings.details')}
        actionLabel={space.member.isManager ? t('common.edit') : undefined}
        onAction={() => navigation.navigate('EditSpace', { spaceId: space.id })}
      />
      <RowGroup>
        <DetailRow label={t('spaceSettings.name')} value={space.name} />
        <DetailRow label={t('spaceForm.currency')} value={space.currency} />
        {isProperty && (
          <DetailRow
            label={t('spaceForm.rentDay')}
            value={t('spaceSettings.rentDayValue', { day: space.rentDay })}
          />
        )}
        {isProperty && <DetailRow label={t('spaceForm.reminderLeadDays')} value={reminderText} />}
        <DetailRow
          label={t('spaceForm.timeZone')}
          value={getTimeZoneLabel(space.timeZone, i18n.language)}
        />
      </RowGroup>
    </>
  );
}

function ManagementSection() {
  const { t } = useTranslation();
  const { activeMembers, ownMember, getMemberLabel } = useCurrentSpace();
  const manager = activeMembers.find(({ isManager }) => isManager);

  return (
    <>
      <SectionHeader title={t('spaceSettings.management')} />
      <RowGroup>
        <ListRow
          title={getMemberLabel(manager.id)}
          subtitle={getRoleLabel(manager, t)}
          leading={<MemberAvatar member={manager} size={44} />}
        />
        {ownMember.isManager && <TransferManagementRow />}
      </RowGroup>
      {!ownMember.isManager && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('spaceSettings.managerOnly', { name: manager.name })}
        </Text>
      )}
    </>
  );
}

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
