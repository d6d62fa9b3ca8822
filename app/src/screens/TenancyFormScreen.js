import { planTermsChange } from '@hanjip/domain/rentTerms';
import { tenancySchema } from '@hanjip/domain/schemas/rentSchemas';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ChargeChanges, listChargeChanges } from '../components/tenancies/ChargeChanges';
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
  RentChangeFields,
  RentDayField,
  RoomField,
  SpaceAmountField,
} from '../components/tenancies/tenancyFields';
import {
  NextChargeBanner,
  PartMonthOffers,
  TermsPreview,
} from '../components/tenancies/TermsPreview';
import { Banner, FormScreen } from '../components/ui';
import {
  FormLoader,
  SubmitButton,
  useCloseScreen,
  useFormValues,
  useRequestForm,
} from '../components/ui/form';
import { useConfirmation } from '../hooks/useConfirmation';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useRouteMemberId } from '../hooks/useRouteMemberId';
import { useSpaceDate } from '../hooks/useSpaceDate';
import { ConfirmSheet } from '../modals/ConfirmSheet';
import { DiscardGuard } from '../modals/DiscardGuard';
import { useRentAccountQuery } from '../queries/rentAccounts';
import { useSaveTenancyMutation } from '../queries/tenancies';
import { showErrorMessage, showSuccess } from '../services/feedback';

// In a shorter window, a pinned banner and the keyboard would leave no room for the focused field.
const MIN_PINNED_BANNER_WINDOW_HEIGHT = 700;

/** When another version of `tenancy` arrives, each field that the user has not edited follows it. */
function useLatestTerms(form, tenancy, currency) {
  const previousTenancyRef = useRef(tenancy);

  useEffect(() => {
    const previousValues = toTenancyValues(previousTenancyRef.current, currency);
    previousTenancyRef.current = tenancy;
    for (const [name, value] of Object.entries(toTenancyValues(tenancy, currency))) {
      const isUnedited = form.getFieldValue(name) === previousValues[name];
      if (isUnedited && value !== previousValues[name]) form.setFieldValue(name, value);
    }
  }, [form, tenancy, currency]);
}

/** The banner beside Save states one added charge. Anything more is confirmed first. */
function needsConfirmation(changes) {
  return changes.length > 1 || changes.some(({ type }) => type !== 'added');
}

function TenancyForm({ account }) {
  const { t } = useTranslation();
  const { space, getMemberName } = useCurrentSpace();
  const today = useSpaceDate(space);
  const closeScreen = useCloseScreen();
  const { confirmation, requestConfirmation } = useConfirmation();
  const isBannerPinned = useWindowDimensions().height >= MIN_PINNED_BANNER_WINDOW_HEIGHT;
  const { tenancy } = account;
  const [openedAccount] = useState(account);
  const mutation = useSaveTenancyMutation(space.id, tenancy.memberId);

  const form = useRequestForm({
    defaultValues: toTenancyValues(tenancy, space.currency),
    schema: tenancySchema,
    currency: space.currency,
    buildRequest: (values, parser) => ({
      ...buildTenancyRequest(values, parser, { account, today }),
      version: tenancy.version,
    }),
    async onSubmit(request) {
      const plan = planTermsChange(account, request, today);
      const changes = listChargeChanges(plan);
      if (needsConfirmation(changes) && !(await requestConfirmation(changes))) return;
      const { matchesPlan } = await mutation.mutateAsync({ request, plan });
      if (matchesPlan) showSuccess(t('tenancy.saved'));
      else showErrorMessage(t('tenancy.savedWithEarlierTry'));
      closeScreen();
    },
  });
  useLatestTerms(form, tenancy, space.currency);

  const values = useFormValues(form);
  const draft = planTenancyDraft(account, values, today);
  const isSaving = mutation.isPending || mutation.isSuccess;
  const hasNewVersion = tenancy.version !== openedAccount.tenancy.version && !isSaving;
  const hasOpeningMonth =
    openedAccount.tenancy.paidThroughPeriod !== null || openedAccount.payments.length === 0;
  const nextChargeBanner = draft && !draft.plan.issue && (
    <NextChargeBanner plan={draft.plan} isFirstCharge={account.charges.length === 0} />
  );

  return (
    <FormScreen
      title={t('tenancy.title')}
      subtitle={getMemberName(tenancy.memberId)}
      footer={
        <>
          {isBannerPinned && nextChargeBanner}
          <SubmitButton form={form} label={t('common.save')} />
        </>
      }
    >
      {hasNewVersion && (
        <Banner tone="warning" icon="sync-alert" message={t('tenancy.updatedElsewhere')} />
      )}
      <RateFields form={form} />
      {!isBannerPinned && nextChargeBanner}
      <FieldRow>
        <RoomField form={form} />
        <SpaceAmountField form={form} name="depositAgreedMinor" label={t('tenancy.deposit')} />
      </FieldRow>
      <FieldRow>
        {hasOpeningMonth && <PaidThroughField form={form} />}
        {(account.deposit.entries.length === 0 || values.depositHeldMinor !== '') && (
          <SpaceAmountField form={form} name="depositHeldMinor" label={t('tenancy.depositHeld')} />
        )}
      </FieldRow>
      <RentDayField form={form} />
      <FieldRow>
        <LeaseDateField form={form} name="startDate" label={t('tenancy.startDate')} />
        <EndDateField form={form} />
      </FieldRow>
      {draft && <PartMonthOffers form={form} offers={draft.offers} />}
      <RentChangeFields form={form} />
      {draft && <TermsPreview form={form} draft={draft} />}
      {confirmation && (
        <ConfirmSheet
          isOpen
          isDestructive={false}
          title={t('tenancy.confirmTitle')}
          confirmLabel={t('tenancy.confirmChanges')}
          cancelLabel={t('common.keepEditing')}
          onConfirm={confirmation.onConfirm}
          onClose={confirmation.onClose}
        >
          <ChargeChanges changes={confirmation.subject} />
        </ConfirmSheet>
      )}
      <DiscardGuard form={form} />
    </FormScreen>
  );
}

export function TenancyFormScreen({ route }) {
  const { spaceId } = route.params;
  const memberId = useRouteMemberId();
  const { t } = useTranslation();
  const query = useRentAccountQuery(spaceId, memberId);

  return (
    <FormLoader title={t('tenancy.title')} query={query}>
      {(account) => <TenancyForm account={account} />}
    </FormLoader>
  );
}
