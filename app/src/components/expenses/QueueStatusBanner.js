import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../services/apiErrors';
import { Banner } from '../ui';

export function QueueStatusBanner({ entry }) {
  const { t } = useTranslation();
  if (entry.rejection) {
    return (
      <Banner
        tone="danger"
        title={t('expenses.rejectedTitle')}
        message={getErrorMessage(entry.rejection)}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      title={t('expenses.pendingTitle')}
      message={t('expenses.pendingMessage')}
    />
  );
}
