import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOutboxEntries } from '../../hooks/useOutboxEntries';
import { getEntryRoute } from '../../utils/outboxEntries';
import { Banner } from '../ui';

/** Says which changes the balances include before they have synced, and which they leave out. */
export function PendingChangesBanner({ spaceId, pendingCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rejectedEntries = useOutboxEntries(spaceId).filter(({ status }) => status === 'rejected');

  return (
    <>
      {rejectedEntries.length > 0 && (
        <Banner
          tone="danger"
          message={t('outbox.excludesRejected', { count: rejectedEntries.length })}
          actionLabel={t('home.attention.review')}
          onAction={() => navigation.navigate(...getEntryRoute(rejectedEntries[0]))}
        />
      )}
      {pendingCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          message={t('outbox.includesPending', { count: pendingCount })}
        />
      )}
    </>
  );
}
