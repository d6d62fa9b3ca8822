import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWording } from '../../hooks/useFormatters';
import { Sheet } from '../../modals/Sheet';
import { DepositEntryRow, listDepositHistory } from '../deposits/DepositEntryRow';
import { DepositFigures } from '../deposits/DepositFigures';
import { MoveOutStatementSheet } from '../statements/StatementSheets';
import { EmptyState, IconTile, ListRow, RowGroup } from '../ui';
import { AccountSummary, LeaseDetails } from './AccountOverview';
import { RentHistoryList } from './RentHistoryList';
import { getAccountMemberName } from './rentLabels';

function DepositRecordSheet({ account, onClose }) {
  const { t } = useTranslation();
  const { deposit, space } = account;
  const entries = listDepositHistory(deposit);
  return (
    <Sheet isOpen onClose={onClose} title={t('deposits.tenantTitle')}>
      <DepositFigures deposit={deposit} currency={space.currency} />
      {entries.length > 0 && (
        <RowGroup variant="outlined">
          {entries.map((entry) => (
            <DepositEntryRow
              key={entry.id}
              entry={entry}
              currency={space.currency}
              getMemberName={(memberId) => getAccountMemberName(account, memberId, t)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}

/** The read-only records of a tenancy that has ended. Needs no current space. */
export function ClosedAccount({ account, isOwn, footer, ...listProps }) {
  const { t, formatDateTime } = useWording();
  const [openSheet, setOpenSheet] = useState(null);
  const settlement = account.moveOutSettlement;
  const closeSheet = () => setOpenSheet(null);

  const header = (
    <>
      <AccountSummary account={account} isOwn={isOwn} />
      <RowGroup>
        <ListRow
          title={t('deposits.tenantTitle')}
          subtitle={t('pastHomes.depositHint')}
          leading={<IconTile icon="safe-square-outline" tone="info" />}
          hasChevron
          onPress={() => setOpenSheet('deposit')}
        />
        {settlement && (
          <ListRow
            title={t('moveOut.title')}
            subtitle={formatDateTime(settlement.settledAt)}
            leading={<IconTile icon="truck-outline" tone="purple" />}
            hasChevron
            onPress={() => setOpenSheet('moveOut')}
          />
        )}
      </RowGroup>
    </>
  );

  return (
    <>
      <RentHistoryList
        account={account}
        header={header}
        empty={<EmptyState isCompact illustration="rent" title={t('pastHomes.noRent')} />}
        footer={
          <>
            <LeaseDetails account={account} title={t('rentAccount.lease')} />
            {footer}
          </>
        }
        {...listProps}
      />
      {openSheet === 'deposit' && <DepositRecordSheet account={account} onClose={closeSheet} />}
      {openSheet === 'moveOut' && (
        <MoveOutStatementSheet
          space={account.space}
          tenantName={getAccountMemberName(account, account.memberId, t)}
          figures={settlement}
          hasPreview
          onClose={closeSheet}
        />
      )}
    </>
  );
}
