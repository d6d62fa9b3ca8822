import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../hooks/useAdapters';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { showError } from '../../services/feedback';
import { IconButton } from '../ui';
import { getPaymentNames } from './settlementLabels';

/** The shared text names every member, since "you" would be wrong for those who receive it. */
export function SharePlanButton({ transfers }) {
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  const { formatMoney } = useFormatters();
  const { sharing } = useAdapters();
  const { name: spaceName, currency } = currentSpace.space;

  function sharePlan() {
    const lines = transfers.map((transfer) =>
      t('simplify.shareLine', {
        ...getPaymentNames(currentSpace, transfer),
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
