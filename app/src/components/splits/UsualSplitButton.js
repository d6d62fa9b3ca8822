import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useUsualSplitQuery } from '../../queries/expenses';
import { Button } from '../ui';
import { createSplitRows } from './splitRows';

/** Applies the last percentage split of the space, if it has one. */
export function UsualSplitButton({ form }) {
  const { t } = useTranslation();
  const { space, members, activeMembers } = useCurrentSpace();
  const participants = useUsualSplitQuery(space.id).data?.participants ?? [];
  const isApplicable = participants.every(({ memberId }) =>
    activeMembers.some((member) => member.id === memberId),
  );
  if (participants.length === 0 || !isApplicable) return null;

  function applyUsualSplit() {
    const split = { splitMode: 'percent', participants };
    form.setFieldValue('splitMode', split.splitMode);
    form.setFieldValue(
      'participants',
      createSplitRows({ members, currency: space.currency, split }),
    );
  }

  return (
    <Button
      variant="text"
      size="small"
      icon="history"
      label={t('split.usual')}
      onPress={applyUsualSplit}
    />
  );
}
