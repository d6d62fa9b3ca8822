import { useTranslation } from 'react-i18next';

import { DepositEntryForm } from '../components/deposits/DepositEntryForm';
import { FormLoader } from '../components/ui/form';
import { useDepositQuery } from '../queries/deposits';

/** `entry` is a stored entry to edit, or some fields without an id to prefill a new one. */
export function DepositEntryFormScreen({ route }) {
  const { t } = useTranslation();
  const { spaceId, memberId, entry = {} } = route.params;
  const query = useDepositQuery(spaceId, memberId);
  const title = entry.id ? t('deposits.form.editTitle') : t('deposits.form.addTitle');

  return (
    <FormLoader title={title} query={query}>
      {(deposit) => <DepositEntryForm title={title} deposit={deposit} draft={entry} />}
    </FormLoader>
  );
}
