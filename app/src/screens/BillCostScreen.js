import { addPeriods, getPeriod, getPeriodRange } from '@hanjip/domain/dates';
import { parseAmountInput } from '@hanjip/domain/money';
import {
  createRentCostSchema,
  MAX_RENT_COST_TITLE_LENGTH,
  RENT_COST_SPLIT_MODES,
} from '@hanjip/domain/schemas/rentSchemas';
import { calculateShares, findSplitIssue } from '@hanjip/domain/splits';
import { StackActions, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { compareByRoom } from '../components/collection/collectionRows';
import { buildCostSplit, findCostPeriod, listCostRows } from '../components/collection/costDraft';
import { NUMBER_FIELD_PROPS, useScaledWidthStyle } from '../components/splits/splitInputs';
import { FieldRow, LeaseDateField } from '../components/tenancies/tenancyFields';
import {
  Amount,
  Checkbox,
  Field,
  FormScreen,
  IconTile,
  ListRow,
  RowGroup,
  SegmentedControl,
  TextField,
} from '../components/ui';
import {
  FormAmountField,
  FormField,
  FormLoader,
  FormTextField,
  SubmitButton,
  useCloseScreen,
  useFormValue,
  useFormValues,
  useRequestForm,
} from '../components/ui/form';
import { spacing } from '../config/theme';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useFormatters } from '../hooks/useFormatters';
import { useSpaceDate } from '../hooks/useSpaceDate';
import { AlreadySavedSheet } from '../modals/AlreadySavedSheet';
import { DiscardGuard } from '../modals/DiscardGuard';
import { useRentAccountQuery } from '../queries/rentAccounts';
import { useBillCostMutation } from '../queries/rentCollection';
import { useTenanciesQuery } from '../queries/tenancies';
import { showSuccess } from '../services/feedback';
import { joinParts } from '../utils/writingDirection';

const DAYS_INPUT_WIDTH = 64;

function setMemberValue(form, name, memberId, value) {
  form.setFieldValue(name, (previous) => ({ ...previous, [memberId]: value }));
}

/** Memoized, because findCostPeriod works through the tenant's whole account. */
const TenantCheckbox = memo(function TenantCheckbox({ form, tenancy, isIncluded, isBilled }) {
  const { t } = useTranslation();
  const { space, getMemberLabel } = useCurrentSpace();
  const { formatMonth } = useFormatters();
  const today = useSpaceDate(space);
  const { memberId, room } = tenancy;
  const { data: account } = useRentAccountQuery(space.id, memberId);

  function describeBilling() {
    if (!isBilled) return t('split.notIncluded');
    return (
      account && t('rentCosts.onMonth', { month: formatMonth(findCostPeriod(account, today)) })
    );
  }

  return (
    <Checkbox
      isChecked={isIncluded}
      onChange={(isChecked) => setMemberValue(form, 'inclusions', memberId, isChecked)}
      label={getMemberLabel(memberId)}
      description={joinParts(room, describeBilling())}
      style={styles.tenant}
    />
  );
});

const DaysField = memo(function DaysField({ form, memberId, text, daysAtHome }) {
  const { t } = useTranslation();
  const { getMemberName } = useCurrentSpace();
  const widthStyle = useScaledWidthStyle(DAYS_INPUT_WIDTH);
  return (
    <TextField
      {...NUMBER_FIELD_PROPS}
      label={t('split.inputLabels.days', { name: getMemberName(memberId) })}
      inputMode="numeric"
      maxLength={3}
      value={text ?? String(daysAtHome)}
      placeholder={String(daysAtHome)}
      onChangeText={(nextText) => setMemberValue(form, 'dayTexts', memberId, nextText)}
      style={widthStyle}
    />
  );
});

function TenantShareRow({ form, values, row: { tenancy, isIncluded, daysAtHome }, shareMinor }) {
  const { space } = useCurrentSpace();
  const { memberId } = tenancy;
  return (
    <View style={styles.shareRow}>
      <TenantCheckbox
        form={form}
        tenancy={tenancy}
        isIncluded={isIncluded}
        isBilled={isIncluded && shareMinor !== 0}
      />
      {isIncluded && (
        <View style={styles.share}>
          {values.splitMode === 'days' && (
            <DaysField
              form={form}
              memberId={memberId}
              text={values.dayTexts[memberId]}
              daysAtHome={daysAtHome}
            />
          )}
          {shareMinor !== undefined && (
            <Amount amountMinor={shareMinor} currency={space.currency} />
          )}
        </View>
      )}
    </View>
  );
}

function TenantShares({ form, tenancies, today }) {
  const { t } = useTranslation();
  const { space, members } = useCurrentSpace();
  const values = useFormValues(form);
  const rows = listCostRows(tenancies, values, today);
  const { amountMinor } = parseAmountInput(values.amountMinor, space.currency);
  const split = { ...buildCostSplit(rows, values), amountMinor };
  const memberIds = members.map(({ id }) => id);
  const shares = amountMinor > 0 && !findSplitIssue(split) ? calculateShares(split, memberIds) : [];

  return (
    <FormField form={form} name="participants">
      {({ error }) => (
        <Field
          label={values.splitMode === 'days' ? t('rentCosts.daysAtHome') : t('rentCosts.payers')}
          hint={t('rentCosts.hint')}
          error={error}
        >
          <RowGroup variant="outlined">
            {rows.map((row) => (
              <TenantShareRow
                key={row.tenancy.memberId}
                form={form}
                values={values}
                row={row}
                shareMinor={
                  shares.find(({ memberId }) => memberId === row.tenancy.memberId)?.shareMinor
                }
              />
            ))}
          </RowGroup>
        </Field>
      )}
    </FormField>
  );
}

function BillCostForm({ tenancies }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { space } = useCurrentSpace();
  const { formatMoney } = useFormatters();
  const today = useSpaceDate(space);
  const closeScreen = useCloseScreen();
  const mutation = useBillCostMutation(space.id);
  const { id: spaceId, currency } = space;
  const lastMonth = getPeriodRange(addPeriods(getPeriod(today), -1));

  function showBilledCosts() {
    closeScreen({ nextAction: StackActions.replace('BilledCosts', { spaceId }) });
  }

  const form = useRequestForm({
    defaultValues: {
      amountMinor: '',
      title: '',
      splitMode: 'equal',
      periodStartDate: lastMonth.fromDate,
      periodEndDate: lastMonth.toDate,
      inclusions: {},
      dayTexts: {},
    },
    schema: createRentCostSchema,
    currency,
    buildRequest: (values, { parseAmount }) => ({
      amountMinor: parseAmount('amountMinor', currency),
      title: values.title,
      ...buildCostSplit(listCostRows(tenancies, values, today), values),
    }),
    async onSubmit(request) {
      await mutation.mutateAsync(request);
      showSuccess(t('rentCosts.billed'));
      showBilledCosts();
    },
  });
  const splitMode = useFormValue(form, 'splitMode');
  const periodStartDate = useFormValue(form, 'periodStartDate');

  return (
    <FormScreen
      title={t('rentCosts.bill')}
      subtitle={space.name}
      footer={<SubmitButton form={form} label={t('rentCosts.submit')} />}
    >
      <FormAmountField
        form={form}
        name="amountMinor"
        currency={currency}
        label={t('rent.amount')}
        isHero
      />
      <FormTextField
        form={form}
        name="title"
        label={t('rentCosts.titleLabel')}
        placeholder={t('rentCosts.titlePlaceholder')}
        maxLength={MAX_RENT_COST_TITLE_LENGTH}
      />
      <SegmentedControl
        label={t('split.label')}
        options={RENT_COST_SPLIT_MODES.map((value) => ({
          value,
          label: t(`split.modes.${value}`),
        }))}
        value={splitMode}
        onChange={(mode) => form.setFieldValue('splitMode', mode)}
      />
      {splitMode === 'days' && (
        <FieldRow>
          <LeaseDateField form={form} name="periodStartDate" label={t('split.firstDay')} />
          <LeaseDateField
            form={form}
            name="periodEndDate"
            label={t('split.lastDay')}
            minDate={periodStartDate}
          />
        </FieldRow>
      )}
      <TenantShares form={form} tenancies={tenancies} today={today} />
      <ListRow
        leading={<IconTile icon="history" tone="neutral" size={36} />}
        title={t('rentCosts.listTitle')}
        hasChevron
        isDense
        onPress={() => navigation.navigate('BilledCosts', { spaceId })}
      />
      <AlreadySavedSheet
        mutation={mutation}
        listFields={({ title, amountMinor }) => [
          [t('rentCosts.titleLabel'), title],
          [t('rent.amount'), formatMoney(amountMinor, currency)],
        ]}
        onAction={showBilledCosts}
      />
      <DiscardGuard form={form} />
    </FormScreen>
  );
}

export function BillCostScreen() {
  const { t } = useTranslation();
  const { space, activeMembers } = useCurrentSpace();
  const query = useTenanciesQuery(space.id);
  const isCurrent = ({ memberId }) => activeMembers.some(({ id }) => id === memberId);

  return (
    <FormLoader title={t('rentCosts.bill')} query={query}>
      {(tenancies) => <BillCostForm tenancies={tenancies.filter(isCurrent).sort(compareByRoom)} />}
    </FormLoader>
  );
}

const styles = StyleSheet.create({
  shareRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  tenant: { flex: 1 },
  share: { alignItems: 'flex-end', gap: 2 },
});
