import { useTranslation } from 'react-i18next';

import { DepositEntryForm } from '../components/deposits/DepositEntryForm';
import { FormLoader } from '../components/form';
import { useHousehold } from '../hooks/useHousehold';
import { combineQueries } from '../queries/combineQueries';
import { useDepositQuery } from '../queries/deposits';

/** `entry` is a stored entry to edit, or some fields without an id to prefill a new one. */
export function DepositEntryFormScreen({ route }) {
  const { t } = useTranslation();
  const { spaceId, memberId, entry = {} } = route.params;
  const query = combineQueries(useHousehold(spaceId), useDepositQuery(spaceId, memberId));
  const title = entry.id ? t('deposits.form.editTitle') : t('deposits.form.addTitle');

  return (
    <FormLoader title={title} query={query}>
      {([household, deposit]) => (
        <DepositEntryForm title={title} household={household} deposit={deposit} draft={entry} />
      )}
    </FormLoader>
  );
}
