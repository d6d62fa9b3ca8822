import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { UnbilledBills } from '../components/bills/UnbilledBills';
import { EndDateButton } from '../components/deposits/EndDateButton';
import { FutureEntryNotice } from '../components/deposits/FutureEntryNotice';
import {
  getMoveOutStep,
  MoveOutAction,
  PartMonthOffer,
} from '../components/deposits/MoveOutActions';
import { MoveOutLines } from '../components/deposits/MoveOutLines';
import { MoveOutStatementSheet } from '../components/statements/StatementSheets';
import {
  Banner,
  Button,
  IconButton,
  IconTile,
  ListRow,
  QueryState,
  RowGroup,
  Screen,
  SectionHeader,
  SummaryCard,
} from '../components/ui';
import { ListSkeleton } from '../components/ui/skeletons';
import { spacing } from '../config/theme';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useWording } from '../hooks/useFormatters';
import { useIsNarrowWindow } from '../hooks/useWindowSize';
import { useRouteMemberId } from '../hooks/useRouteMemberId';
import { useSpaceDate } from '../hooks/useSpaceDate';
import { useMoveOutQuery } from '../queries/moveOut';
import { joinParts } from '../utils/writingDirection';

/** Once settled, the statement shows the figures as they stood, unless there is more to settle. */
function getDisplayedFigures(statement) {
  return statement.settlement && !statement.canSettle ? statement.settlement : statement;
}

function MoveOutSummary({ statement }) {
  const { memberId, refundMinor, prepaidRentMinor, canSettle, isClear, endDate } = statement;
  const { t } = useTranslation();
  const { space, ownMember, getMemberName } = useCurrentSpace();
  const isOwn = memberId === ownMember.id;
  const name = getMemberName(memberId);

  if (isClear)
    return <SummaryCard title={t('moveOut.allClear')} caption={t('moveOut.deposit.cleared')} />;
  const owedKey = isOwn ? 'rentAccount.youOwe' : 'moveOut.owedBy';
  const refundKey = isOwn ? 'moveOut.youGetBack' : 'moveOut.returnTo';
  const isCalculated = canSettle || refundMinor !== 0 || prepaidRentMinor > 0;
  const caption = endDate ? t('moveOut.afterRent') : t('moveOut.asOfToday');
  return (
    <SummaryCard
      label={t(refundMinor < 0 ? owedKey : refundKey, { name })}
      isOwing={refundMinor < 0}
      amountMinor={Math.abs(refundMinor)}
      currency={space.currency}
      caption={isCalculated ? caption : t('moveOut.deposit.cleared')}
    />
  );
}

function HousemateBalance({ statement: { memberId, netMinor } }) {
  const { t, formatMoney } = useWording();
  const { space, ownMember } = useCurrentSpace();
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  const isOwn = memberId === ownMember.id;
  const owingKey = isOwn ? 'moveOut.housemates.youOwe' : 'moveOut.housemates.owes';
  const owedKey = isOwn ? 'moveOut.housemates.youGetBack' : 'moveOut.housemates.getsBack';
  const amount = formatMoney(Math.abs(netMinor), space.currency);

  return (
    <>
      <SectionHeader title={t('moveOut.housemates.title')} />
      <RowGroup>
        {netMinor === 0 ? (
          <ListRow title={t('moveOut.balance.cleared')} leading={<IconTile icon="check" />} />
        ) : (
          <ListRow
            title={t(netMinor < 0 ? owingKey : owedKey, { amount })}
            subtitle={t('moveOut.housemates.hint')}
            leading={!isNarrowWindow && <IconTile icon="scale-balance" tone="warning" size={40} />}
            trailing={
              <Button
                variant="secondary"
                size="small"
                label={t('moveOut.balance.settle')}
                onPress={() => navigation.push('Space', { spaceId: space.id, screen: 'Balances' })}
                style={styles.compactButton}
              />
            }
          />
        )}
      </RowGroup>
    </>
  );
}

function MoveOutStatement({ statement }) {
  const { t, formatDateTime, formatMoney } = useWording();
  const { space, ownMember, getMemberName } = useCurrentSpace();
  const navigation = useNavigation();
  const { memberId, deposit } = statement;
  const figures = getDisplayedFigures(statement);
  const isEditable = ownMember.isManager && !deposit.hasLeft && !figures.settledAt;
  const openScreen = (name, params) => navigation.navigate(name, { spaceId: space.id, ...params });

  return (
    <>
      <MoveOutSummary statement={statement} />
      <FutureEntryNotice deposit={deposit} />
      {statement.prepaidRentMinor > 0 && (
        <Banner
          icon="calendar-clock"
          title={t('moveOut.prepaidTitle', {
            amount: formatMoney(statement.prepaidRentMinor, space.currency),
          })}
          message={t('moveOut.prepaidMessage')}
        />
      )}
      {figures.settledAt && (
        <Banner
          tone="success"
          icon="check-circle-outline"
          title={t('moveOut.settle.done')}
          message={t('rentPayment.recordedBy', {
            name: getMemberName(figures.settledByMemberId),
            time: formatDateTime(figures.settledAt),
          })}
        />
      )}
      <MoveOutLines
        figures={figures}
        currency={space.currency}
        onPressCharge={(chargeId) => openScreen('ChargeDetail', { chargeId })}
      />
      {isEditable && deposit.heldMinor > 0 && (
        <Button
          variant="text"
          size="small"
          icon="plus"
          label={t('moveOut.deposit.deduct')}
          onPress={() => openScreen('DepositEntryForm', { memberId, entry: { type: 'deduction' } })}
          style={[styles.compactButton, styles.link]}
        />
      )}
      {isEditable && statement.endDate && (
        <EndDateButton
          memberId={memberId}
          label={t('moveOut.changeEndDate')}
          variant="text"
          size="small"
          style={[styles.compactButton, styles.link]}
        />
      )}
      {isEditable && statement.moveOutOffer && <PartMonthOffer statement={statement} />}
      <HousemateBalance statement={statement} />
      <UnbilledBills unbilledBills={statement.unbilledBills} />
    </>
  );
}

export function MoveOutScreen({ route }) {
  const { spaceId } = route.params;
  const memberId = useRouteMemberId();
  const { t, formatDate } = useWording();
  const { space, ownMember, getMemberName } = useCurrentSpace();
  const today = useSpaceDate(space);
  const query = useMoveOutQuery(spaceId, memberId);
  const [isSharing, setIsSharing] = useState(false);
  const statement = query.data;
  const step = statement && getMoveOutStep(statement, ownMember);
  const name = getMemberName(memberId);

  function getEndDateText({ endDate }) {
    if (!endDate) return t('moveOut.noEndDate');
    return t(endDate < today ? 'moveOut.movedOutOn' : 'moveOut.movingOutOn', {
      date: formatDate(endDate),
    });
  }

  return (
    <Screen
      title={t('moveOut.title')}
      subtitle={joinParts(name, statement && getEndDateText(statement))}
      actions={
        statement && (
          <IconButton
            icon="share-variant-outline"
            label={t('rentStatement.share')}
            onPress={() => setIsSharing(true)}
          />
        )
      }
      footer={step && <MoveOutAction statement={statement} step={step} />}
      isScrollable
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<ListSkeleton hasSummary />}>
        {() => <MoveOutStatement statement={statement} />}
      </QueryState>
      {isSharing && statement && (
        <MoveOutStatementSheet
          space={space}
          tenantName={name}
          figures={getDisplayedFigures(statement)}
          netMinor={statement.netMinor}
          onClose={() => setIsSharing(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  compactButton: { paddingHorizontal: spacing.md },
  link: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
