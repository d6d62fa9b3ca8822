import { useTranslation } from 'react-i18next';

import { useUsualSplitQuery } from '../../queries/expenses';
import { createSplitRows } from '../../utils/splitRows';
import { Button } from '../ui';

/** Applies the last percentage split of the space, if it has one. */
export function UsualSplitButton({ form, household }) {
  const { t } = useTranslation();
  const { space, members } = household;
  const participants = useUsualSplitQuery(space.id).data?.participants ?? [];
  const isApplicable = participants.every(({ memberId }) =>
    household.activeMembers.some((member) => member.id === memberId),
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
