import { bankDetailsSchema } from '@hanjip/domain/schemas/commonSchemas';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../../hooks/useProfile';
import { ConfirmSheet } from '../../modals/ConfirmSheet';
import { DiscardGuard } from '../../modals/DiscardGuard';
import { showSuccess } from '../../services/feedback';
import { Banner, Button, FormScreen } from '../ui';
import {
  FormTextField,
  SubmitButton,
  submitForm,
  useCloseScreen,
  useRequestForm,
} from '../ui/form';

/**
 * A form screen that saves or removes `bankDetails` (null if none) through `mutation`, which takes
 * `buildVariables` of the new details or null. `visibilityMessage` says who can see them.
 */
export function BankDetailsForm({
  title,
  visibilityMessage,
  bankDetails,
  initialValues = bankDetails,
  mutation,
  buildVariables = (details) => details,
  children,
}) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const displayName = useProfile().displayName;
  const accountNumberRef = useRef(null);
  const accountHolderRef = useRef(null);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  const form = useRequestForm({
    defaultValues: initialValues ?? { bankName: '', accountNumber: '', accountHolder: displayName },
    schema: bankDetailsSchema,
    async onSubmit(request) {
      await mutation.mutateAsync(buildVariables(request));
      showSuccess(t('bankDetails.saved'));
      closeScreen();
    },
  });

  function handleRemoved() {
    setIsConfirmingRemoval(false);
    showSuccess(t('bankDetails.removed'));
    closeScreen();
  }

  return (
    <FormScreen title={title} footer={<SubmitButton form={form} label={t('common.save')} />}>
      <Banner tone="success" icon="shield-lock-outline" message={visibilityMessage} />
      <FormTextField
        form={form}
        name="bankName"
        label={t('bankDetails.bankName')}
        icon="bank-outline"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => accountNumberRef.current.focus()}
      />
      <FormTextField
        ref={accountNumberRef}
        form={form}
        name="accountNumber"
        label={t('bankDetails.accountNumber')}
        icon="pound"
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
        isLeftToRight
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => accountHolderRef.current.focus()}
      />
      <FormTextField
        ref={accountHolderRef}
        form={form}
        name="accountHolder"
        label={t('bankDetails.accountHolder')}
        icon="account-outline"
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={() => submitForm(form)}
      />
      {children}
      {bankDetails && (
        <Button
          label={t('bankDetails.remove')}
          variant="dangerText"
          size="small"
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirmingRemoval}
        onClose={() => setIsConfirmingRemoval(false)}
        icon="bank-remove"
        title={t('bankDetails.removeTitle')}
        message={t('bankDetails.removeMessage')}
        confirmLabel={t('common.remove')}
        isBusy={mutation.isPending}
        onConfirm={() => mutation.mutate(buildVariables(null), { onSuccess: handleRemoved })}
      />
      <DiscardGuard form={form} />
    </FormScreen>
  );
}
