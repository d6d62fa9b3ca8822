import { markGridOverdue } from '@hanjip/domain/rentGridStates';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { useIsNarrowWindow } from '../../hooks/useWindowSize';
import { ActionSheet } from '../../modals/ActionSheet';
import { Banner, Card, Divider, Icon, Text, Touchable } from '../ui';
import { SkeletonCard, SkeletonGroup } from '../ui/skeletons';

/** Each state has its own icon, so that none is told by colour alone. In the legend's order. */
const STATE_APPEARANCES = {
  paid: { icon: 'check', tone: 'success' },
  pending: { icon: 'clock-outline', tone: 'warning' },
  partly_paid: { icon: 'circle-slice-4', tone: 'warning' },
  submitted: { icon: 'file-eye-outline', tone: 'info' },
  overdue: { icon: 'exclamation-thick', tone: 'danger' },
  partly_paid_overdue: { icon: 'circle-half-full', tone: 'danger' },
  settled_before: { icon: 'check-all', tone: 'neutral' },
  upcoming: { icon: 'calendar-blank-outline', tone: 'neutral' },
  not_charged: { icon: 'circle-small', tone: 'neutral' },
  vacant: { icon: 'minus', tone: 'neutral' },
};

function StateCell({ state }) {
  const { tones } = useTheme();
  const { icon, tone } = STATE_APPEARANCES[state];
  return (
    <View style={styles.column}>
      <View style={[styles.cell, { backgroundColor: tones[tone].background }]}>
        <Icon name={icon} size={16} color={tone} />
      </View>
    </View>
  );
}

/** On a narrow window `label` takes a line of its own, which leaves room for the months' names. */
function GridLine({ label, children }) {
  const isStacked = useIsNarrowWindow();
  return (
    <View style={!isStacked && styles.inlineParts}>
      <View style={[styles.label, !isStacked && styles.inlineLabel]}>{label}</View>
      <View style={[styles.columns, !isStacked && styles.inlineColumns]}>{children}</View>
    </View>
  );
}

function HeaderRow({ periods, hasRooms }) {
  const { t } = useTranslation();
  const { formatShortMonth } = useFormatters();
  const textProps = { variant: 'small', color: 'textSecondary', numberOfLines: 1 };
  const heading = hasRooms ? t('tenancy.room') : t('members.roles.tenant');
  return (
    <View aria-hidden>
      <GridLine label={<Text {...textProps}>{heading}</Text>}>
        {periods.map((period) => (
          <View key={period} style={styles.column}>
            <Text {...textProps} align="center" adjustsFontSizeToFit allowFontScaling={false}>
              {formatShortMonth(period)}
            </Text>
          </View>
        ))}
      </GridLine>
    </View>
  );
}

/** The row's accessible name states every cell in words. */
function GridRow({ row: { room, memberIds, isVacant, cells }, onPress }) {
  const { t } = useTranslation();
  const { getMemberLabel } = useCurrentSpace();
  const { formatMonth } = useFormatters();
  const names = memberIds.map(getMemberLabel).join(', ');
  const isVacantRoom = isVacant && room !== null;
  const sentences = [
    room && t('collection.roomName', { room }),
    isVacantRoom ? t('collection.states.vacant') : names,
    ...cells.map(
      ({ period, state }) => `${formatMonth(period)}: ${t(`collection.states.${state}`)}`,
    ),
  ];

  const label = (
    <>
      <Text variant={room ? 'bodyStrong' : 'labelStrong'} numberOfLines={2} style={styles.room}>
        {room ?? names}
      </Text>
      {isVacantRoom && (
        <Text variant="small" color="textSecondary">
          {t('collection.states.vacant')}
        </Text>
      )}
    </>
  );

  return (
    <Touchable
      aria-label={sentences.filter(Boolean).join('. ')}
      onPress={onPress}
      style={styles.row}
    >
      <GridLine label={label}>
        {cells.map(({ period, state }) => (
          <StateCell key={period} state={state} />
        ))}
      </GridLine>
    </Touchable>
  );
}

function Legend({ rows }) {
  const { t } = useTranslation();
  const shownStates = new Set(rows.flatMap(({ cells }) => cells.map(({ state }) => state)));
  return (
    <View aria-hidden style={styles.legend}>
      {Object.entries(STATE_APPEARANCES)
        .filter(([state]) => shownStates.has(state))
        .map(([state, { icon, tone }]) => (
          <View key={state} style={styles.legendEntry}>
            <Icon name={icon} size={14} color={tone} />
            <Text variant="small" color="textSecondary">
              {t(`collection.states.${state}`)}
            </Text>
          </View>
        ))}
    </View>
  );
}

function GridCard({ grid: { periods, rows } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { space, getMemberLabel } = useCurrentSpace();
  const [sharedRow, setSharedRow] = useState(null);

  function openTenant(memberId) {
    navigation.navigate('TenantAccount', { spaceId: space.id, memberId });
  }

  function openRow(row) {
    if (row.memberIds.length === 1) openTenant(row.memberIds[0]);
    else setSharedRow(row);
  }

  return (
    <Card style={styles.card}>
      <View>
        <HeaderRow periods={periods} hasRooms={rows.some(({ room }) => room !== null)} />
        {rows.map((row) => (
          <GridRow key={row.key} row={row} onPress={() => openRow(row)} />
        ))}
      </View>
      <Divider />
      <Legend rows={rows} />
      {sharedRow && (
        <ActionSheet
          isOpen
          onClose={() => setSharedRow(null)}
          title={t('collection.roomName', { room: sharedRow.room })}
          actions={sharedRow.memberIds.map((memberId) => ({
            label: getMemberLabel(memberId),
            icon: 'account-outline',
            onPress: () => openTenant(memberId),
          }))}
        />
      )}
    </Card>
  );
}

/** Rooms by month, from the `query` of useRentGridQuery. */
export function RentGrid({ query, today }) {
  const { t } = useTranslation();
  if (query.data)
    return query.data.rows.length > 0 && <GridCard grid={markGridOverdue(query.data, today)} />;
  if (query.isLoading) {
    return (
      <SkeletonGroup>
        <SkeletonCard lineCount={4} />
      </SkeletonGroup>
    );
  }
  return (
    <Banner
      tone="neutral"
      icon="table-off"
      message={t('collection.gridUnavailable')}
      actionLabel={t('common.retry')}
      onAction={query.refetch}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingVertical: spacing.xs },
  inlineParts: { flexDirection: 'row', alignItems: 'center' },
  label: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  inlineLabel: { flex: 1, paddingEnd: spacing.xs },
  columns: { flexDirection: 'row', gap: 2 },
  inlineColumns: { width: '74%' },
  room: { flexShrink: 1 },
  column: { flex: 1 },
  cell: {
    width: '88%',
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
