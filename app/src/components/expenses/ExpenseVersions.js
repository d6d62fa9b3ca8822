import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../ui';
import { ExpenseSummary } from './ExpenseSummary';

/** Switches between the user's rejected version of an expense and the server's. */
export function ExpenseVersions({ own, stored }) {
  const { t } = useTranslation();
  const [selectedVersion, setSelectedVersion] = useState('own');
  return (
    <>
      <SegmentedControl
        variant="surface"
        label={t('expenses.detailTitle')}
        options={[
          { value: 'own', label: t('outbox.ownVersion') },
          { value: 'stored', label: t('outbox.storedVersion') },
        ]}
        value={selectedVersion}
        onChange={setSelectedVersion}
      />
      <ExpenseSummary expense={selectedVersion === 'own' ? own : stored} />
    </>
  );
}
