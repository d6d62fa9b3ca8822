import { createPersonalInviteSchema } from '@hanjip/domain/schemas/inviteSchemas';
import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useClientId } from '../../hooks/useClientId';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useCreatePersonalInviteMutation } from '../../queries/invites';
import {
  DiscardGuard,
  FormAmountField,
  FormDateField,
  SubmitButton,
  useCloseScreen,
} from '../form';
import { Banner, FormScreen, Text } from '../ui';

export function PersonalInviteForm({ household, guestMemberId }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const id = useClientId();
  const { id: spaceId, name: spaceName, currency } = household.space;
  const mutation = useCreatePersonalInviteMutation(spaceId);

  const form = useRequestForm({
    defaultValues: { monthlyRentMinor: '', depositAgreedMinor: '', startDate: null },
    schema: createPersonalInviteSchema,
    buildRequest: ({ startDate }, { parseAmount }) => ({
      id,
      guestMemberId,
      startDate,
      monthlyRentMinor: parseAmount('monthlyRentMinor', currency),
      depositAgreedMinor: parseAmount('depositAgreedMinor', currency),
    }),
    async onSubmit(request) {
      const invite = await mutation.mutateAsync(request);
      closeScreen({ nextAction: StackActions.popTo('Members', { spaceId, inviteId: invite.id }) });
    },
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
          message={t('invites.guestIntro', { name: household.getMemberName(guestMemberId) })}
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
      <DiscardGuard form={form} />
    </FormScreen>
  );
}
