import { canSendReminder } from '@hanjip/domain/ledgerPermissions';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText, useIsNarrowWindow } from '../../hooks/useWindowSize';
import { joinParts } from '../../utils/writingDirection';
import { sumByCurrency } from '../home/currencyTotals';
import { MemberAvatar } from '../members/MemberAvatar';
import { RemindButton, ReminderSheet } from '../settlements/ReminderSheet';
import { CurrentSpaceProvider } from '../spaces/CurrentSpaceProvider';
import { Amount, Avatar, Button, ListRow, RowGroup, SectionHeader } from '../ui';

const COLLAPSED_TENANT_COUNT = 4;
const AVATAR_SIZE = 36;

function TenantAvatar({ memberId }) {
  return <MemberAvatar member={useCurrentSpace().getMember(memberId)} size={AVATAR_SIZE} />;
}

function RemindAction({ tenant: { memberId, overdueMinor } }) {
  const { ownMember, getMember } = useCurrentSpace();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const reminder = { kind: 'rent', debtorMemberId: memberId };
  if (!canSendReminder(ownMember, reminder) || getMember(memberId)?.leftAt) return null;

  return (
    <>
      <RemindButton
        debtorMemberId={memberId}
        isCacheOnly
        variant="secondary"
        remindedVariant="neutral"
        size="small"
        onPress={() => setIsSheetOpen(true)}
        style={isLargeText ? styles.stackedButton : styles.remindButton}
      />
      {isSheetOpen && (
        <ReminderSheet
          {...reminder}
          amountMinor={overdueMinor}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function LateTenantRow({ tenant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  const { spaceId, memberId, name, spaceName, room } = tenant;
  const details = [
    [spaceName, room].filter(Boolean).join(' '),
    t('dashboard.lateDays', { count: tenant.lateDayCount }),
    tenant.paidMinor > 0 && t('collection.states.partly_paid'),
  ];

  return (
    <View style={!isLargeText && styles.row}>
      <ListRow
        isDense
        leading={
          !isNarrowWindow && (
            <CurrentSpaceProvider
              spaceId={spaceId}
              isCacheOnly
              fallback={<Avatar name={name} size={AVATAR_SIZE} />}
            >
              <TenantAvatar memberId={memberId} />
            </CurrentSpaceProvider>
          )
        }
        title={name}
        titleLines={2}
        titleAccessory={
          <Amount amountMinor={tenant.overdueMinor} currency={tenant.currency} color="danger" />
        }
        subtitle={joinParts(...details)}
        onPress={() => navigation.navigate('TenantAccount', { spaceId, memberId })}
        style={[styles.summary, !isLargeText && styles.fill]}
      />
      <CurrentSpaceProvider spaceId={spaceId} isCacheOnly fallback={<></>}>
        <RemindAction tenant={tenant} />
      </CurrentSpaceProvider>
    </View>
  );
}

/** Who is late, longest first. Each of `tenants` also has its `spaceName` and `currency`. */
export function LateTenants({ tenants }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  if (tenants.length === 0) return null;

  const visibleTenants = isExpanded ? tenants : tenants.slice(0, COLLAPSED_TENANT_COUNT);
  const hiddenCount = tenants.length - visibleTenants.length;
  const amount = sumByCurrency(tenants, ['overdueMinor'])
    .map(({ overdueMinor, currency }) => formatMoney(overdueMinor, currency))
    .join(' + ');

  return (
    <>
      <SectionHeader title={t('dashboard.lateTotal', { amount })} />
      <RowGroup>
        {visibleTenants.map((tenant) => (
          <LateTenantRow key={tenant.memberId} tenant={tenant} />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="text"
            size="small"
            icon="chevron-down"
            label={t('home.attention.showMore', { count: hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  stackedButton: { marginBottom: spacing.md },
  summary: { paddingVertical: spacing.md },
  remindButton: { maxWidth: '44%' },
});
