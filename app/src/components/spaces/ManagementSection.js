import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { MemberAvatar } from '../members/MemberAvatar';
import { getRoleLabel } from '../members/memberRoles';
import { ListRow, RowGroup, SectionHeader, Text } from '../ui';
import { TransferManagementRow } from './TransferManagementRow';

export function ManagementSection() {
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
