import { isSoleManager } from '@hanjip/domain/memberPermissions';
import { doesManagementPass } from '@hanjip/domain/members';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LeaveSpaceRow } from '../components/members/DepartureSheet';
import { MemberAvatar } from '../components/members/MemberAvatar';
import { getRoleLabel } from '../components/members/memberRoles';
import { DeleteSpaceRow } from '../components/spaces/DeleteSpaceRow';
import { RentBankDetailsSection } from '../components/spaces/RentBankDetailsSection';
import { getTimeZoneLabel } from '../components/spaces/timeZones';
import { TransferManagementRow } from '../components/spaces/TransferManagementRow';
import {
  DetailRow,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  SectionHeader,
  Text,
} from '../components/ui';
import { spacing } from '../config/theme';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { invalidateForEvent } from '../services/invalidation';

function SpaceDetails() {
  const { space, ownMember } = useCurrentSpace();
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
        actionLabel={ownMember.isManager ? t('common.edit') : undefined}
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

function InviteLandlordRow() {
  const { t } = useTranslation();
  const { space, activeMembers } = useCurrentSpace();
  const navigation = useNavigation();
  return (
    <ListRow
      title={t('invites.landlord')}
      subtitle={
        doesManagementPass(activeMembers)
          ? t('invites.landlordPassesTitle')
          : t('invites.landlordShares')
      }
      leading={<IconTile icon="home-account" tone="info" />}
      hasChevron
      onPress={() => navigation.navigate('PersonalInvite', { spaceId: space.id, role: 'landlord' })}
    />
  );
}

function ManagementSection() {
  const { t } = useTranslation();
  const { space, activeMembers, ownMember, getMemberLabel, getMemberName } = useCurrentSpace();
  const managers = activeMembers.filter(({ isManager }) => isManager);

  return (
    <>
      <SectionHeader title={t('spaceSettings.management')} />
      <RowGroup>
        {managers.map((manager) => (
          <ListRow
            key={manager.id}
            title={getMemberLabel(manager.id)}
            titleLines={2}
            subtitle={getRoleLabel(manager, t)}
            leading={<MemberAvatar member={manager} size={44} />}
          />
        ))}
        {ownMember.isManager && space.kind === 'property' && <InviteLandlordRow />}
        {isSoleManager(activeMembers, ownMember) && <TransferManagementRow />}
      </RowGroup>
      {!ownMember.isManager && (
        <Text variant="caption" color="textSecondary" align="center">
          {managers.length === 1
            ? t('spaceSettings.managerOnly', { name: getMemberName(managers[0].id) })
            : t('spaceSettings.managersOnly')}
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
      <SpaceDetails />
      {space.kind === 'property' && <RentBankDetailsSection />}
      <ManagementSection />
      <RowGroup style={styles.destructiveRows}>
        <LeaveSpaceRow />
        {ownMember.isManager && <DeleteSpaceRow />}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  destructiveRows: { marginTop: spacing.sm },
});
