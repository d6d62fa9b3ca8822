import { createPersonalInviteSchema } from '@hanjip/domain/schemas/inviteSchemas';
import { StackActions } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { LandlordInviteNotice } from '../components/invites/PersonalInviteSheet';
import { Banner, FormScreen, SegmentedControl, Text } from '../components/ui';
import {
  FormAmountField,
  FormField,
  FormTextField,
  SubmitButton,
  useCloseScreen,
  useRequestForm,
} from '../components/ui/form';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useFormatters } from '../hooks/useFormatters';
import { AlreadySavedSheet } from '../modals/AlreadySavedSheet';
import { DiscardGuard } from '../modals/DiscardGuard';
import { FormDateField } from '../modals/FormDateField';
import { useCreatePersonalInviteMutation } from '../queries/invites';

const INVITED_ROLES = ['tenant', 'landlord'];

function InviteeFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <FormField form={form} name="role">
        {({ value, onChange }) => (
          <SegmentedControl
            label={t('invites.role')}
            options={INVITED_ROLES.map((role) => ({
              value: role,
              label: t(`members.roles.${role}`),
            }))}
            value={value}
            onChange={onChange}
          />
        )}
      </FormField>
      <FormTextField
        form={form}
        name="name"
        label={t('invites.name')}
        placeholder={t('invites.namePlaceholder')}
        icon="account-outline"
        autoCapitalize="words"
        autoCorrect={false}
      />
    </>
  );
}

function TermsFields({ form }) {
  const { t } = useTranslation();
  const { currency } = useCurrentSpace().space;
  return (
    <>
      <FormAmountField
        form={form}
        name="monthlyRentMinor"
        currency={currency}
        label={t('invites.monthlyRent')}
      />
      <FormAmountField
        form={form}
        name="depositAgreedMinor"
        currency={currency}
        label={t('invites.deposit')}
      />
      <FormDateField
        form={form}
        name="startDate"
        label={t('invites.startDate')}
        placeholder={t('invites.startOnJoin')}
      />
      <Text variant="caption" color="textSecondary">
        {t('invites.personalIntro')}
      </Text>
    </>
  );
}

/** `guestMemberId` names the guest whom the invite hands over, and `role` preselects a role. */
export function PersonalInviteScreen({ route }) {
  const { guestMemberId, role: initialRole = 'tenant' } = route.params;
  const { t } = useTranslation();
  const { space, getMemberName } = useCurrentSpace();
  const { formatFullDate, formatMoney } = useFormatters();
  const closeScreen = useCloseScreen();
  const { id: spaceId, name: spaceName, currency } = space;
  const mutation = useCreatePersonalInviteMutation(spaceId);

  function openInvite({ id: inviteId }) {
    closeScreen({ nextAction: StackActions.popTo('Members', { spaceId, inviteId }) });
  }

  function listInviteFields({ name, role, monthlyRentMinor, depositAgreedMinor, startDate }) {
    const formatAmount = (amountMinor) =>
      amountMinor !== null && formatMoney(amountMinor, currency);
    return [
      [t('invites.name'), name],
      [t('invites.role'), t(`members.roles.${role ?? 'tenant'}`)],
      [t('invites.monthlyRent'), formatAmount(monthlyRentMinor)],
      [t('invites.deposit'), formatAmount(depositAgreedMinor)],
      [t('invites.startDate'), startDate ? formatFullDate(startDate) : t('invites.startOnJoin')],
    ];
  }

  function buildRequest({ name, role, startDate }, { parseAmount }) {
    const invitee = { name: name.trim() || null, guestMemberId };
    if (role === 'landlord') return { ...invitee, role };
    return {
      ...invitee,
      startDate,
      monthlyRentMinor: parseAmount('monthlyRentMinor', currency),
      depositAgreedMinor: parseAmount('depositAgreedMinor', currency),
    };
  }

  const form = useRequestForm({
    defaultValues: {
      role: initialRole,
      name: '',
      monthlyRentMinor: '',
      depositAgreedMinor: '',
      startDate: null,
    },
    schema: createPersonalInviteSchema,
    currency,
    buildRequest,
    onSubmit: async (request) => openInvite(await mutation.mutateAsync(request)),
  });
  const isForLandlord = useStore(form.store, ({ values }) => values.role === 'landlord');

  return (
    <FormScreen
      title={t('invites.personal')}
      subtitle={spaceName}
      footer={<SubmitButton form={form} label={t('invites.create')} />}
    >
      {guestMemberId ? (
        <Banner
          icon="account-arrow-up-outline"
          message={t('invites.guestIntro', { name: getMemberName(guestMemberId) })}
        />
      ) : (
        <InviteeFields form={form} />
      )}
      {isForLandlord ? <LandlordInviteNotice /> : <TermsFields form={form} />}
      <AlreadySavedSheet mutation={mutation} listFields={listInviteFields} onAction={openInvite} />
      <DiscardGuard form={form} />
    </FormScreen>
  );
}
