import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../hooks/useAdapters';
import { useFormatters } from '../../hooks/useFormatters';
import { showError } from '../../services/feedback';
import { getPaymentNames } from '../../utils/payments';
import { IconButton } from '../ui';

/** The shared text names every member, since "you" would be wrong for those who receive it. */
export function SharePlanButton({ household, transfers }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { sharing } = useAdapters();
  const { name: spaceName, currency } = household.space;

  function sharePlan() {
    const lines = transfers.map((transfer) =>
      t('simplify.shareLine', {
        ...getPaymentNames(household, transfer),
        amount: formatMoney(transfer.amountMinor, currency),
      }),
    );
    const heading = t('simplify.shareHeading', { spaceName });
    return sharing.shareText([heading, ...lines].join('\n')).catch(showError);
  }

  return (
    <IconButton
      icon="share-variant-outline"
      label={t('simplify.share')}
      variant="muted"
      onPress={sharePlan}
    />
  );
}
