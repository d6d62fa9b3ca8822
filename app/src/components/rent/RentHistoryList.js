import { buildRentHistory } from '@hanjip/domain/rentHistory';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RentStatementSheet } from '../statements/StatementSheets';
import { List, SectionHeader } from '../ui';
import { RentHistoryRow } from './RentHistoryRow';
import { ChargeRecordSheet, RentPaymentSheet } from './RentRecordSheets';

/**
 * A scrolling page of `header`, the history of `account` and `footer`.
 *
 * @param pastHomePath The API path of a past home. Its reader has no access to the space, so a
 *   charge opens in a sheet instead of its screen.
 */
export function RentHistoryList({
  account,
  header,
  isEditable = false,
  pastHomePath,
  ...listProps
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useMemo(() => buildRentHistory(account), [account]);
  const [openedEntry, setOpenedEntry] = useState(null);
  const [isSharing, setIsSharing] = useState(false);
  const sheetProps = { account, basePath: pastHomePath, onClose: () => setOpenedEntry(null) };

  function openEntry(entry) {
    if (entry.payment || pastHomePath) setOpenedEntry(entry);
    else
      navigation.navigate('ChargeDetail', { spaceId: account.space.id, chargeId: entry.charge.id });
  }

  return (
    <>
      <List
        items={entries}
        getKey={(entry) => entry.key}
        renderItem={(entry) => (
          <RentHistoryRow
            entry={entry}
            account={account}
            onPress={entry.charge || entry.payment ? () => openEntry(entry) : undefined}
          />
        )}
        header={
          <>
            {header}
            {entries.length > 0 && (
              <SectionHeader
                title={t('deposits.history')}
                actionLabel={t('rentStatement.open')}
                actionProps={{ icon: 'share-variant-outline' }}
                onAction={() => setIsSharing(true)}
              />
            )}
          </>
        }
        {...listProps}
      />
      {openedEntry?.charge && <ChargeRecordSheet charge={openedEntry.charge} {...sheetProps} />}
      {openedEntry?.payment && (
        <RentPaymentSheet
          paymentId={openedEntry.payment.id}
          isEditable={isEditable}
          {...sheetProps}
        />
      )}
      {isSharing && <RentStatementSheet account={account} onClose={() => setIsSharing(false)} />}
    </>
  );
}
