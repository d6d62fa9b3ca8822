import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DepartureSheet } from '../../modals/DepartureSheet';
import { getLeaveLabel } from '../../utils/memberRoles';
import { IconTile, ListRow } from '../ui';

export function LeaveSpaceRow({ household }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={getLeaveLabel(household.space, t)}
        titleColor="danger"
        leading={<IconTile icon="logout" tone="danger" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DepartureSheet
          household={household}
          member={household.ownMember}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
