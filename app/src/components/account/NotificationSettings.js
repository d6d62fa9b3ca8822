import { useTranslation } from 'react-i18next';

import { PushPermissionBanner } from '../notifications/PushPermissionBanner';
import { RowGroup, SectionHeader, SwitchRow, Text } from '../ui';

export function NotificationSettings({ pushEnabled, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('settings.notifications')} />
      <PushPermissionBanner />
      <RowGroup>
        <SwitchRow
          label={t('settings.payments')}
          description={t('settings.paymentsCaption')}
          icon="cash-check"
          tone="success"
          value={pushEnabled.payments}
          onChange={(payments) => onChange({ payments })}
        />
        <SwitchRow
          label={t('settings.bills')}
          description={t('settings.billsCaption')}
          icon="calendar-clock"
          tone="warning"
          value={pushEnabled.bills}
          onChange={(bills) => onChange({ bills })}
        />
        <SwitchRow
          label={t('settings.announcements')}
          description={t('settings.announcementsCaption')}
          icon="bullhorn-outline"
          tone="purple"
          value={pushEnabled.announcements}
          onChange={(announcements) => onChange({ announcements })}
        />
      </RowGroup>
      <Text variant="caption" color="textSecondary">
        {t('settings.notificationsHint')}
      </Text>
    </>
  );
}
