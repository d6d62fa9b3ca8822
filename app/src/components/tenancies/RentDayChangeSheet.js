import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { Sheet } from '../../modals/Sheet';
import { useRentDayPreviewQuery } from '../../queries/tenancies';
import { Button, QueryState, Text } from '../ui';
import { SkeletonGroup, SkeletonRows } from '../ui/skeletons';
import { ChargeChanges, listChargeChanges } from './ChargeChanges';

function PreviewSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonRows rowCount={2} hasTrailing={false} />
    </SkeletonGroup>
  );
}

/** Lists the charges that the property's new `rentDay` affects, and only then offers to save it. */
export function RentDayChangeSheet({ rentDay, onConfirm, onClose }) {
  const { t } = useTranslation();
  const { space, getMemberLabel } = useCurrentSpace();
  const query = useRentDayPreviewQuery(space.id, rentDay);

  function renderPreview(plans) {
    const changes = plans.flatMap((plan) =>
      listChargeChanges(plan).map((change) => ({
        ...change,
        memberName: getMemberLabel(plan.memberId),
      })),
    );
    return (
      <>
        <Text color="textSecondary">
          {changes.length > 0 ? t('tenancy.rentDayChanges') : t('tenancy.rentDayNoChanges')}
        </Text>
        <ChargeChanges changes={changes} />
        <Button label={t('tenancy.confirmChanges')} onPress={onConfirm} />
      </>
    );
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('tenancy.rentDayTitle', { day: rentDay })}>
      <QueryState query={query} skeleton={<PreviewSkeleton />}>
        {renderPreview}
      </QueryState>
      <Button label={t('common.keepEditing')} variant="neutral" onPress={onClose} />
    </Sheet>
  );
}
