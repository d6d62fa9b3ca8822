import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '../components/members/MemberAvatar';
import {
  Amount,
  Button,
  EmptyState,
  List,
  ListRow,
  QueryState,
  RowGroup,
  Screen,
} from '../components/ui';
import { useCloseSheet } from '../components/ui/form';
import { ListSkeleton } from '../components/ui/skeletons';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useFormatters } from '../hooks/useFormatters';
import { ConfirmSheet } from '../modals/ConfirmSheet';
import { Sheet } from '../modals/Sheet';
import { useRemoveCostMutation, useRentCostsQuery } from '../queries/rentCollection';
import { showSuccess } from '../services/feedback';
import { getTimeZoneDate } from '../utils/deviceDate';
import { joinParts } from '../utils/writingDirection';

function ShareRow({ share: { memberId, shareMinor, weight, period } }) {
  const { t } = useTranslation();
  const { space, getMember, getMemberLabel } = useCurrentSpace();
  const { formatMonth } = useFormatters();
  const details = [
    weight !== null && t('split.dayCount', { count: weight }),
    t('rentCosts.onMonth', { month: formatMonth(period) }),
  ];
  return (
    <ListRow
      isDense
      leading={<MemberAvatar member={getMember(memberId)} size={36} />}
      title={getMemberLabel(memberId)}
      titleLines={2}
      subtitle={joinParts(...details)}
      trailing={<Amount amountMinor={shareMinor} currency={space.currency} />}
    />
  );
}

/** A cost's shares, from which it can be removed after a confirmation. */
function CostSheet({ cost, onClose }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const { formatMoney } = useFormatters();
  const closeSheet = useCloseSheet(onClose);
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useRemoveCostMutation(space.id, cost.id, {
    onSuccess() {
      showSuccess(t('rentCosts.removed'));
      closeSheet();
    },
  });
  const amount = formatMoney(cost.amountMinor, space.currency);

  return (
    <>
      <Sheet isOpen={!isConfirming} onClose={onClose} title={cost.title} subtitle={amount}>
        <RowGroup variant="outlined">
          {cost.shares.map((share) => (
            <ShareRow key={share.memberId} share={share} />
          ))}
        </RowGroup>
        <Button
          label={t('rentCosts.remove')}
          icon="delete-outline"
          variant="dangerSoft"
          onPress={() => setIsConfirming(true)}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={onClose}
        icon="delete-outline"
        title={t('rentCosts.removeTitle', { title: cost.title })}
        message={t('rentCosts.removeMessage', { amount })}
        confirmLabel={t('common.remove')}
        isBusy={mutation.isPending}
        onConfirm={() => mutation.mutate()}
      />
    </>
  );
}

export function BilledCostsScreen() {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const query = useRentCostsQuery(space.id);
  const [openCost, setOpenCost] = useState(null);

  function renderCost(cost) {
    return (
      <ListRow
        isDense
        date={getTimeZoneDate(new Date(cost.createdAt), space.timeZone)}
        title={cost.title}
        titleLines={2}
        subtitle={t('dashboard.tenantCount', { count: cost.shares.length })}
        trailing={<Amount amountMinor={cost.amountMinor} currency={space.currency} />}
        hasChevron
        onPress={() => setOpenCost(cost)}
      />
    );
  }

  return (
    <Screen title={t('rentCosts.listTitle')} subtitle={space.name}>
      <List
        items={query.data?.items ?? []}
        renderItem={renderCost}
        query={query}
        empty={
          <QueryState query={query} skeleton={<ListSkeleton />}>
            {() => (
              <EmptyState
                illustration="expenses"
                title={t('rentCosts.emptyTitle')}
                message={t('rentCosts.hint')}
              />
            )}
          </QueryState>
        }
      />
      {openCost && <CostSheet cost={openCost} onClose={() => setOpenCost(null)} />}
    </Screen>
  );
}
