import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { IconTile, ListRow } from '../ui';
import { DepartureSheet } from './DepartureSheet';
import { getLeaveLabel } from './memberRoles';

export function LeaveSpaceRow() {
  const { t } = useTranslation();
  const { space, ownMember } = useCurrentSpace();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={getLeaveLabel(space, t)}
        titleColor="danger"
        leading={<IconTile icon="logout" tone="danger" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <DepartureSheet member={ownMember} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
