import { buildEmptyAccount, planTermsChange } from '@hanjip/domain/rentTerms';
import { createTenantSchema, MAX_PERSON_NAME_LENGTH } from '@hanjip/domain/schemas/memberSchemas';
import { tenancySchema } from '@hanjip/domain/schemas/rentSchemas';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDuplicateNameCheck } from '../components/members/useDuplicateNameCheck';
import {
  buildTenancyRequest,
  planTenancyDraft,
  toTenancyValues,
} from '../components/tenancies/tenancyDraft';
import {
  EndDateField,
  FieldRow,
  LeaseDateField,
  PaidThroughField,
  RateFields,
  RentDayField,
  RoomField,
  SpaceAmountField,
} from '../components/tenancies/tenancyFields';
import {
  NextChargeBanner,
  PartMonthOffers,
  TermsPreview,
} from '../components/tenancies/TermsPreview';
import { Button, FormScreen } from '../components/ui';
import {
  FormTextField,
  submitForm,
  useCloseScreen,
  useFormValues,
  useRequestForm,
} from '../components/ui/form';
import { spacing } from '../config/theme';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useSpaceDate } from '../hooks/useSpaceDate';
import { DiscardGuard } from '../modals/DiscardGuard';
import { useAddTenantMutation } from '../queries/tenancies';
import { showErrorMessage, showSuccess } from '../services/feedback';

const addTenantSchema = createTenantSchema.and(tenancySchema);

/** The fields that the next tenant of the same property is likely to share. */
const SHARED_FIELDS = [
  'monthlyRentMinor',
  'maintenanceFeeMinor',
  'paidThroughPeriod',
  'depositHeldMinor',
  'rentDay',
];

function pickSharedValues(values) {
  return Object.fromEntries(SHARED_FIELDS.map((name) => [name, values[name]]));
}

function FurtherTerms({ form }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(form.getFieldValue('rentDay') !== null);

  if (!isExpanded) {
    return (
      <Button
        label={t('addTenant.moreTerms')}
        icon="chevron-down"
        variant="text"
        size="small"
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <>
      <RentDayField form={form} />
      <FieldRow>
        <SpaceAmountField
          form={form}
          name="depositAgreedMinor"
          label={t('addTenant.depositAgreed')}
        />
        <EndDateField form={form} />
      </FieldRow>
    </>
  );
}

function AddTenantForm({ sharedValues, addedCount, onAddAnother }) {
  const { t } = useTranslation();
  const { space, activeMembers } = useCurrentSpace();
  const today = useSpaceDate(space);
  const closeScreen = useCloseScreen();
  const mutation = useAddTenantMutation(space.id);
  const { confirmNames, duplicateNameSheet } = useDuplicateNameCheck();
  const isAddingAnotherRef = useRef(false);
  const account = buildEmptyAccount(space, today);

  const form = useRequestForm({
    defaultValues: {
      ...toTenancyValues(account.tenancy, space.currency),
      name: '',
      startDate: null,
      ...sharedValues,
    },
    schema: addTenantSchema,
    currency: space.currency,
    buildRequest: (values, parser) => ({
      name: values.name,
      ...buildTenancyRequest(values, parser, { account, today }),
    }),
    async onSubmit(request) {
      // The member with the request's own id is an earlier attempt to add the same tenant.
      const otherNames = activeMembers
        .filter(({ id }) => id !== request.id)
        .map(({ name }) => name);
      if (!(await confirmNames([request.name], otherNames))) return;
      const plan = planTermsChange(account, request, today);
      const { matchesPlan } = await mutation.mutateAsync({ request, plan });
      if (matchesPlan) showSuccess(t('members.guestAdded', { name: request.name }));
      else showErrorMessage(t('tenancy.savedWithEarlierTry'));
      if (isAddingAnotherRef.current) onAddAnother(pickSharedValues(form.state.values));
      else closeScreen();
    },
  });

  function saveTenant({ isAddingAnother }) {
    isAddingAnotherRef.current = isAddingAnother;
    return submitForm(form);
  }

  const values = useFormValues(form);
  const draft = planTenancyDraft(account, values, today);
  const hasNoListedCharge = draft && !draft.plan.issue && draft.suggestedCharges.length === 0;

  return (
    <FormScreen
      title={t('addTenant.title')}
      subtitle={
        addedCount > 0 ? t('addTenant.addedCount', { addedCount }) : t('addTenant.subtitle')
      }
      footer={
        <View style={styles.buttons}>
          <Button
            label={t('addTenant.addAnother')}
            variant="secondary"
            onPress={() => saveTenant({ isAddingAnother: true })}
            style={styles.wideButton}
          />
          <Button
            label={t('common.save')}
            onPress={() => saveTenant({ isAddingAnother: false })}
            style={styles.button}
          />
        </View>
      }
    >
      <FieldRow>
        <FormTextField
          form={form}
          name="name"
          label={t('members.tenantName')}
          maxLength={MAX_PERSON_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus
        />
        <RoomField form={form} />
      </FieldRow>
      <RateFields form={form} />
      <FieldRow>
        <LeaseDateField form={form} name="startDate" label={t('tenancy.startDate')} />
        <PaidThroughField form={form} />
      </FieldRow>
      <SpaceAmountField form={form} name="depositHeldMinor" label={t('tenancy.depositHeld')} />
      {draft && <PartMonthOffers form={form} offers={draft.offers} />}
      {draft && <TermsPreview form={form} draft={draft} />}
      {hasNoListedCharge && <NextChargeBanner plan={draft.plan} isFirstCharge />}
      <FurtherTerms form={form} />
      {duplicateNameSheet}
      <DiscardGuard form={form} />
    </FormScreen>
  );
}

export function AddTenantScreen() {
  const [{ addedCount, sharedValues }, setProgress] = useState({ addedCount: 0 });

  // Each tenant gets a new form, and with it a new member id.
  return (
    <AddTenantForm
      key={addedCount}
      addedCount={addedCount}
      sharedValues={sharedValues}
      onAddAnother={(values) => setProgress({ addedCount: addedCount + 1, sharedValues: values })}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  wideButton: { flex: 3, paddingHorizontal: spacing.sm },
  button: { flex: 2, paddingHorizontal: spacing.sm },
});
