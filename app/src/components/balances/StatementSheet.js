import { canSendReminder } from '@hanjip/domain/ledgerPermissions';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { Sheet } from '../../modals/Sheet';
import { useStatementQuery } from '../../queries/statements';
import { findNetMinor } from '../../utils/balances';
import { getEntryRoute } from '../../utils/outboxEntries';
import { MemberAvatar } from '../members/MemberAvatar';
import { RemindButton } from '../settlements/ReminderSheet';
import { SettlementSheet } from '../settlements/SettlementRow';
import { Button, Text } from '../ui';
import { StatementLines } from './StatementLines';

function getSentenceKey(netMinor, isOwn) {
  if (netMinor === 0) return isOwn ? 'balances.youAreSettled' : 'statement.settled';
  if (netMinor > 0) return isOwn ? 'statement.youGetBack' : 'statement.getsBack';
  return isOwn ? 'statement.youOwe' : 'statement.owes';
}

/** Returns a function that words a member's net: "Ayesha owes ₩25,000". */
export function useBalanceSentence() {
  const { t } = useTranslation();
  const { space, ownMember, getMemberName } = useCurrentSpace();
  const { formatMoney } = useFormatters();
  return (memberId, netMinor) =>
    t(getSentenceKey(netMinor, memberId === ownMember.id), {
      name: getMemberName(memberId),
      amount: formatMoney(Math.abs(netMinor), space.currency),
    });
}

function StatementActions({ memberId, balances, onRemind, onRecordSettlement }) {
  const { t } = useTranslation();
  const { ownMember } = useCurrentSpace();
  const netMinor = findNetMinor(balances, memberId);
  const sender = { ...ownMember, netMinor: findNetMinor(balances, ownMember.id) };
  const canRemind =
    netMinor < 0 && canSendReminder(sender, { debtorMemberId: memberId, kind: 'balance' });

  return (
    <View style={styles.actions}>
      {canRemind && (
        <RemindButton
          debtorMemberId={memberId}
          icon="bell-ring-outline"
          variant="secondary"
          onPress={onRemind}
          style={styles.action}
        />
      )}
      <Button
        label={t('settlements.record')}
        onPress={() =>
          onRecordSettlement({ [netMinor < 0 ? 'fromMemberId' : 'toMemberId']: memberId })
        }
        style={styles.action}
      />
    </View>
  );
}

/** Explains a member's balance. It is hidden while one of its entries is open, and then returns. */
export function StatementSheet({ memberId, balances, onRemind, onClose }) {
  const { t } = useTranslation();
  const { space, getMember } = useCurrentSpace();
  const { formatDate } = useFormatters();
  const getBalanceSentence = useBalanceSentence();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const query = useStatementQuery(space, memberId);
  const [settlement, setSettlement] = useState(null);
  const netMinor = findNetMinor(balances, memberId);

  function getSubtitle() {
    if (!query.data?.items.length) return undefined;
    const { lastSettledDate } = query.data;
    if (!lastSettledDate) return t('statement.sinceStart');
    return t('statement.sinceSettled', { date: formatDate(lastSettledDate) });
  }

  function openLine(line) {
    if (line.outboxEntry) navigation.navigate(...getEntryRoute(line.outboxEntry));
    else if (line.type === 'settlement') setSettlement({ ...line, settlementDate: line.date });
    else navigation.navigate('ExpenseDetail', { spaceId: space.id, expenseId: line.id });
  }

  function openSettlementForm(params) {
    onClose();
    navigation.navigate('RecordSettlement', { spaceId: space.id, ...params });
  }

  return (
    <>
      <Sheet
        isOpen={isFocused}
        onClose={onClose}
        title={getBalanceSentence(memberId, netMinor)}
        subtitle={getSubtitle()}
        headerAction={<MemberAvatar member={getMember(memberId)} size={48} />}
      >
        <StatementLines
          query={query}
          memberId={memberId}
          netMinor={netMinor}
          onOpenLine={openLine}
        />
        {netMinor !== 0 && (
          <>
            <View>
              <Text variant="small" color="textSecondary">
                {t('statement.simplifyExplanation')}
              </Text>
              {space.kind === 'property' && (
                <Text variant="small" color="textSecondary">
                  {t('balances.rentExcluded')}
                </Text>
              )}
            </View>
            <StatementActions
              memberId={memberId}
              balances={balances}
              onRemind={onRemind}
              onRecordSettlement={openSettlementForm}
            />
          </>
        )}
      </Sheet>
      {settlement && (
        <SettlementSheet settlement={settlement} onClose={() => setSettlement(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.md },
});
