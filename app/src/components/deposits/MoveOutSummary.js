import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { useSpaceDate } from '../../hooks/useSpaceDate';
import { Button, ProgressRing, SummaryCard } from '../ui';

function getEndDateKey(endDate, today) {
  if (!endDate) return 'moveOut.noEndDate';
  return endDate < today ? 'moveOut.movedOutOn' : 'moveOut.movingOutOn';
}

export function MoveOutSummary({ statement }) {
  const { t } = useTranslation();
  const { space, ownMember } = useCurrentSpace();
  const navigation = useNavigation();
  const { formatFullDate } = useFormatters();
  const today = useSpaceDate(space);
  const { memberId, endDate, deposit } = statement;
  const lineAmounts = [statement.unpaidRentMinor, deposit.heldMinor, statement.netMinor];
  const lineCount = lineAmounts.length;
  const clearedCount = lineAmounts.filter((amountMinor) => amountMinor === 0).length;

  function renderNextStep() {
    if (deposit.hasLeft) return null;
    if (!endDate && ownMember.isManager) {
      return (
        <Button
          size="small"
          icon="calendar-outline"
          label={t('moveOut.setEndDate')}
          onPress={() => navigation.navigate('TenancyForm', { spaceId: space.id, memberId })}
          style={styles.action}
        />
      );
    }
    if (clearedCount < lineCount) return null;
    return (
      <Button
        size="small"
        label={t('moveOut.finish')}
        onPress={() => navigation.navigate('Members', { spaceId: space.id }, { pop: true })}
        style={styles.action}
      />
    );
  }

  return (
    <SummaryCard
      label={t(getEndDateKey(endDate, today), {
        date: endDate && formatFullDate(endDate),
      })}
      title={
        clearedCount < lineCount
          ? t('moveOut.remaining', { count: lineCount - clearedCount })
          : t('moveOut.allClear')
      }
      trailing={
        <ProgressRing
          progress={clearedCount / lineCount}
          label={t('moveOut.progress', { cleared: clearedCount, total: lineCount })}
        />
      }
      actions={renderNextStep()}
    />
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
