import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionBlockers } from '../components/account/DeletionBlockers';
import {
  Banner,
  Button,
  IconTile,
  ListRow,
  QueryState,
  RowGroup,
  Screen,
  SectionHeader,
} from '../components/ui';
import { ListSkeleton } from '../components/ui/skeletons';
import { useUnsyncedCount } from '../hooks/useOutboxEntries';
import { ConfirmSheet } from '../modals/ConfirmSheet';
import { useDeleteAccountMutation, useDeletionBlockersQuery } from '../queries/profile';
import { showSuccess } from '../services/feedback';
import { endSession } from '../services/session';

function EffectRow({ icon, tone = 'neutral', ...rowProps }) {
  return <ListRow titleLines={0} leading={<IconTile icon={icon} tone={tone} />} {...rowProps} />;
}

function DeletionEffects() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('deleteAccount.removedHeading')} />
      <RowGroup>
        <EffectRow
          icon="account-outline"
          title={t('deleteAccount.removedProfile')}
          subtitle={t('deleteAccount.removedProfileCaption')}
        />
        <EffectRow icon="bank-outline" title={t('deleteAccount.removedRecords')} />
        <EffectRow
          icon="home-outline"
          title={t('deleteAccount.removedSpaces')}
          subtitle={t('deleteAccount.removedSpacesCaption')}
        />
      </RowGroup>
      <SectionHeader title={t('deleteAccount.keptHeading')} />
      <RowGroup>
        <EffectRow
          icon="history"
          tone="success"
          title={t('deleteAccount.kept')}
          subtitle={t('deleteAccount.keptCaption')}
        />
      </RowGroup>
    </>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const blockersQuery = useDeletionBlockersQuery();
  const unsentCount = useUnsyncedCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteMutation = useDeleteAccountMutation({
    async onSuccess() {
      await endSession();
      showSuccess(t('deleteAccount.deleted'));
    },
    onError() {
      setIsConfirming(false);
      blockersQuery.refetch();
    },
  });

  return (
    <Screen
      title={t('deleteAccount.title')}
      isScrollable
      onRefresh={blockersQuery.refetch}
      footer={
        blockersQuery.data?.length === 0 && (
          <Button
            label={t('deleteAccount.submit')}
            variant="danger"
            icon="trash-can-outline"
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      <QueryState query={blockersQuery} skeleton={<ListSkeleton />}>
        {(blockers) => (
          <>
            {blockers.length > 0 && <DeletionBlockers blockers={blockers} />}
            <DeletionEffects />
          </>
        )}
      </QueryState>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="trash-can-outline"
        title={t('deleteAccount.confirmTitle')}
        message={t('deleteAccount.confirmMessage')}
        confirmLabel={t('deleteAccount.confirm')}
        isBusy={deleteMutation.isPending}
        onConfirm={() => deleteMutation.mutate()}
      >
        {unsentCount > 0 && (
          <Banner
            tone="warning"
            icon="cloud-off-outline"
            message={t('outbox.deletedWithAccount', { count: unsentCount })}
          />
        )}
      </ConfirmSheet>
    </Screen>
  );
}
