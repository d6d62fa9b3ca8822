import { useTranslation } from 'react-i18next';

import { getRoleLabel } from '../../utils/memberRoles';
import { MemberAvatar } from '../space/MemberAvatar';
import { ListRow, RowGroup, SectionHeader, Text } from '../ui';
import { TransferManagementRow } from './TransferManagementRow';

export function ManagementSection({ household }) {
  const { t } = useTranslation();
  const { activeMembers, ownMember, getMemberLabel } = household;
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
        {ownMember.isManager && <TransferManagementRow household={household} />}
      </RowGroup>
      {!ownMember.isManager && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('spaceSettings.managerOnly', { name: manager.name })}
        </Text>
      )}
    </>
  );
}
