import { useTranslation } from 'react-i18next';

import { Amount, Badge, Card, CardHeading, IconTile } from '../ui';

/** One line of the move-out statement, which is cleared when `amountMinor` is 0. */
export function StatementCard({ icon, tone, title, subtitle, amountMinor, currency, children }) {
  const { t } = useTranslation();
  const isCleared = amountMinor === 0;
  return (
    <Card>
      <CardHeading
        leading={<IconTile icon={icon} tone={isCleared ? 'success' : tone} />}
        title={title}
        subtitle={subtitle}
        trailing={
          isCleared ? (
            <Badge tone="success" icon="check" label={t('moveOut.cleared')} />
          ) : (
            <Amount amountMinor={amountMinor} currency={currency} align="end" />
          )
        }
      />
      {children}
    </Card>
  );
}
