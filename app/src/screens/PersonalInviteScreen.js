import { createPersonalInviteSchema } from '@hanjip/domain/schemas/inviteSchemas';
import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, FormScreen, Text } from '../components/ui';
import {
  FormAmountField,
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

export function PersonalInviteScreen({ route }) {
  const { guestMemberId } = route.params;
  const { t } = useTranslation();
  const { space, getMemberName } = useCurrentSpace();
  const { formatFullDate, formatMoney } = useFormatters();
  const closeScreen = useCloseScreen();
  const { id: spaceId, name: spaceName, currency } = space;
  const mutation = useCreatePersonalInviteMutation(spaceId);

  function openInvite({ id: inviteId }) {
    closeScreen({ nextAction: StackActions.popTo('Members', { spaceId, inviteId }) });
  }

  function listInviteFields({ monthlyRentMinor, depositAgreedMinor, startDate }) {
    const formatAmount = (amountMinor) =>
      amountMinor !== null && formatMoney(amountMinor, currency);
    return [
      [t('invites.monthlyRent'), formatAmount(monthlyRentMinor)],
      [t('invites.deposit'), formatAmount(depositAgreedMinor)],
      [t('invites.startDate'), startDate ? formatFullDate(startDate) : t('invites.startOnJoin')],
    ];
  }

  const form = useRequestForm({
    defaultValues: { monthlyRentMinor: '', depositAgreedMinor: '', startDate: null },
    schema: createPersonalInviteSchema,
    currency,
    buildRequest: ({ startDate }, { parseAmount }) => ({
      guestMemberId,
      startDate,
      monthlyRentMinor: parseAmount('monthlyRentMinor', currency),
      depositAgreedMinor: parseAmount('depositAgreedMinor', currency),
    }),
    onSubmit: async (request) => openInvite(await mutation.mutateAsync(request)),
  });

  return (
    <FormScreen
      title={t('invites.personal')}
      subtitle={spaceName}
      footer={<SubmitButton form={form} label={t('invites.create')} />}
    >
      <Text color="textSecondary">{t('invites.personalIntro')}</Text>
      {guestMemberId && (
        <Banner
          icon="account-arrow-up-outline"
          message={t('invites.guestIntro', { name: getMemberName(guestMemberId) })}
        />
      )}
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
      <AlreadySavedSheet mutation={mutation} listFields={listInviteFields} onAction={openInvite} />
      <DiscardGuard form={form} />
    </FormScreen>
  );
}
