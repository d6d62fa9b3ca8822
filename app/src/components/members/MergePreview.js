import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import {
  Banner,
  DetailRow,
  FieldError,
  IconTile,
  ListRow,
  RadioIcon,
  RowGroup,
  SectionHeader,
} from '../ui';

// `preview` is the server's description of a merge, and `names` is `{ source, target }`.

export function MergedBalance({ preview, names }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const { formatMoney } = useFormatters();
  if (preview.sourceNetMinor === 0 && preview.targetNetMinor === 0) return null;

  function describeNet(netMinor) {
    if (netMinor === 0) return t('merge.settled');
    const amount = formatMoney(Math.abs(netMinor), space.currency);
    return netMinor < 0 ? t('merge.owes', { amount }) : t('merge.getsBack', { amount });
  }

  return (
    <>
      <SectionHeader title={t('merge.balance')} />
      <RowGroup variant="tinted">
        <DetailRow label={names.source} value={describeNet(preview.sourceNetMinor)} />
        <DetailRow label={names.target} value={describeNet(preview.targetNetMinor)} />
        <DetailRow label={t('merge.together')} value={describeNet(preview.netMinor)} isEmphasized />
      </RowGroup>
    </>
  );
}

function describeTerms(terms, formatAmount, t) {
  const { monthlyRentMinor, maintenanceFeeMinor, depositAgreedMinor } = terms;
  const rent =
    monthlyRentMinor === null
      ? t('members.rentNotSet')
      : t('members.monthlyRent', { amount: formatAmount(monthlyRentMinor + maintenanceFeeMinor) });
  if (!depositAgreedMinor) return rent;
  return `${rent} · ${t('merge.depositAgreed', { amount: formatAmount(depositAgreedMinor) })}`;
}

export function VoidedChargesNotice({ rent, keptTerms }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const { formatMoney, formatPeriod } = useFormatters();
  const lines = (rent.voidedCharges[keptTerms] ?? []).map(
    ({ period, amountMinor }) =>
      `${formatPeriod(period)} · ${formatMoney(amountMinor, space.currency)}`,
  );
  if (lines.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="cancel"
      title={t('merge.voidedCharges')}
      message={[...lines, t('merge.voidedPayments')].join('\n')}
    />
  );
}

/** `value` is 'source', 'target', or null until the manager has chosen. */
export function KeptTermsField({ rent, names, value, onChange, error }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const { formatMoney } = useFormatters();
  const formatAmount = (amountMinor) => formatMoney(amountMinor, space.currency);

  function renderOption([side, terms]) {
    const isSelected = side === value;
    return (
      <ListRow
        key={side}
        role="radio"
        aria-checked={isSelected}
        title={t('merge.termsOf', { name: names[side] })}
        subtitle={describeTerms(terms, formatAmount, t)}
        isLeadingRequired
        leading={<RadioIcon isSelected={isSelected} size={26} />}
        onPress={() => onChange(side)}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('merge.terms')} />
      <View role="radiogroup" aria-label={t('merge.terms')}>
        <RowGroup variant="outlined" tone={error ? 'danger' : undefined}>
          {Object.entries({ source: rent.sourceTerms, target: rent.targetTerms }).map(renderOption)}
        </RowGroup>
      </View>
      <FieldError message={error} />
      <VoidedChargesNotice rent={rent} keptTerms={value} />
    </>
  );
}

export function MergeEffects({ preview, names }) {
  const { t } = useTranslation();
  const { expenseCount, sharedExpenseCount, customSplitCount, removedSettlementCount } = preview;
  const name = names.target;
  const effects = [
    preview.rent && { icon: 'home-outline', tone: 'info', title: t('merge.rentRecords', { name }) },
    expenseCount > 0 && {
      icon: 'receipt-text-outline',
      tone: 'teal',
      title: t('merge.expenses', { count: expenseCount, name }),
      subtitle:
        sharedExpenseCount > 0 ? t('merge.sharedExpenses', { number: sharedExpenseCount }) : null,
    },
    customSplitCount > 0 && {
      icon: 'tune-variant',
      tone: 'warning',
      title: t('merge.customSplits', { count: customSplitCount }),
      subtitle: t('merge.customSplitsHint'),
    },
    removedSettlementCount > 0 && {
      icon: 'cash-remove',
      tone: 'warning',
      title: t('merge.settlements', { count: removedSettlementCount }),
    },
    preview.sharedBills.length > 0 && {
      icon: 'repeat',
      tone: 'purple',
      title: t('merge.bills'),
      subtitle: preview.sharedBills.map(({ title }) => title).join(' · '),
    },
    { icon: 'scale-balance', tone: 'success', title: t('merge.othersUnchanged') },
  ].filter(Boolean);

  return (
    <>
      <SectionHeader title={t('merge.effects')} />
      <RowGroup variant="outlined">
        {effects.map(({ icon, tone, ...texts }) => (
          <ListRow
            key={icon}
            isDense
            leading={<IconTile icon={icon} tone={tone} size={36} />}
            {...texts}
          />
        ))}
      </RowGroup>
    </>
  );
}
