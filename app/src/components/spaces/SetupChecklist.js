import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useBalancesQuery } from '../../queries/balances';
import { useDeviceValue } from '../../queries/deviceValues';
import { useTenanciesQuery } from '../../queries/tenancies';
import { Card, CardHeading, IconButton, IconTile, ListRow, ProgressBar } from '../ui';

/** The space that was last created on this phone, until its checklist is finished or hidden. */
export function useSetupSpaceId() {
  return useDeviceValue('hanjip.setupSpaceId');
}

function StepRow({ step: { name, icon, tone, isDone, route } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(`setup.steps.${name}.title`);

  if (isDone) {
    return (
      <ListRow
        isDense
        title={title}
        titleColor="textSecondary"
        subtitle={t('common.done')}
        leading={<IconTile icon="check" size={36} />}
      />
    );
  }
  return (
    <ListRow
      isDense
      title={title}
      subtitle={t(`setup.steps.${name}.hint`)}
      leading={<IconTile icon={icon} tone={tone} size={36} />}
      hasChevron
      onPress={() => navigation.navigate(...route)}
    />
  );
}

/** `rentStep` is omitted in a friend group. A landlord has no step for an expense. */
function ChecklistCard({ rentStep }) {
  const { t } = useTranslation();
  const { space, activeMembers, ownMember } = useCurrentSpace();
  const [, setSetupSpaceId] = useSetupSpaceId();
  const balances = useBalancesQuery(space.id).data ?? [];
  const params = { spaceId: space.id };
  const steps = [
    {
      name: 'people',
      icon: 'account-plus-outline',
      tone: 'purple',
      isDone: activeMembers.length > 1,
      route: ['Members', params],
    },
    rentStep,
    ownMember.role !== 'landlord' && {
      name: 'expense',
      icon: 'receipt-text-plus-outline',
      tone: 'teal',
      isDone: balances.some(({ paidMinor }) => paidMinor !== 0),
      route: ['AddExpense', params],
    },
  ].filter(Boolean);
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  const isFinished = doneCount === steps.length;

  useEffect(() => {
    if (isFinished) setSetupSpaceId('');
  }, [isFinished, setSetupSpaceId]);

  return (
    <Card style={styles.card}>
      <CardHeading
        title={t('setup.title')}
        subtitle={t('setup.progress', { doneCount, stepCount: steps.length })}
        trailing={
          <IconButton
            icon="close"
            variant="muted"
            label={t('setup.hide')}
            onPress={() => setSetupSpaceId('')}
          />
        }
      />
      <ProgressBar progress={doneCount / steps.length} />
      <View>
        {steps.map((step) => (
          <StepRow key={step.name} step={step} />
        ))}
      </View>
    </Card>
  );
}

function PropertyChecklistCard() {
  const { space, activeMembers } = useCurrentSpace();
  const tenancies = useTenanciesQuery(space.id).data ?? [];
  const firstTenant = activeMembers.find(({ role }) => role === 'tenant');
  const rentStep = {
    name: 'rent',
    icon: 'cash-edit',
    tone: 'info',
    isDone: tenancies.some(({ monthlyRentMinor }) => monthlyRentMinor !== null),
    route: firstTenant
      ? ['TenancyForm', { spaceId: space.id, memberId: firstTenant.id }]
      : ['AddTenant', { spaceId: space.id }],
  };
  return <ChecklistCard rentStep={rentStep} />;
}

/** Whether the current space shows its checklist, which takes the place of an empty state. */
export function useHasSetupChecklist() {
  const { space, ownMember } = useCurrentSpace();
  const [setupSpaceId] = useSetupSpaceId();
  return ownMember.isManager && setupSpaceId === space.id;
}

/** Leads the creator of a space to its first useful state. */
export function SetupChecklist() {
  const { space } = useCurrentSpace();
  if (!useHasSetupChecklist()) return null;
  return space.kind === 'property' ? <PropertyChecklistCard /> : <ChecklistCard />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.sm },
});
