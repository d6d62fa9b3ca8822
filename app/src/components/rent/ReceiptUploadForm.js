import { isChargeUnpaid } from '@hanjip/domain/rentCharges';
import { useForm, useStore } from '@tanstack/react-form';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { DiscardGuard } from '../../modals/DiscardGuard';
import { useUploadReceiptMutation } from '../../queries/charges';
import { showSuccess } from '../../services/feedback';
import { Photo } from '../photos/Photo';
import { PhotoPicker } from '../photos/PhotoPicker';
import { FormScreen, Illustration, Text } from '../ui';
import { FormField, SubmitButton, useCloseScreen } from '../ui/form';
import { ChargeNotice } from './ChargeNotice';
import { ReceiptTips } from './ReceiptTips';
import { UploadStatus } from './UploadStatus';

export function ReceiptUploadForm({ charge }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const closeScreen = useCloseScreen();
  const { formatMonth, formatMoney } = useFormatters();
  const mutation = useUploadReceiptMutation(space.id, charge.id);
  const form = useForm({
    defaultValues: { receipt: null },
    async onSubmit({ value }) {
      await mutation.mutateAsync(value.receipt);
      showSuccess(t('receipts.sent'));
      closeScreen();
    },
  });
  const hasPhoto = useStore(form.store, (state) => state.values.receipt !== null);
  const amount = formatMoney(charge.amountMinor, space.currency);
  const screenProps = {
    title: t('receipts.upload'),
    subtitle: t('rent.monthAndAmount', { month: formatMonth(charge.period), amount }),
  };

  if (!isChargeUnpaid(charge)) {
    return (
      <FormScreen {...screenProps}>
        <ChargeNotice charge={charge} />
        <Text color="textSecondary">{t('receipts.notNeeded')}</Text>
      </FormScreen>
    );
  }

  function renderPhotoField({ value: receipt, onChange }) {
    // The id belongs to the photo, so a retry repeats one request and a new photo is a new receipt.
    function selectPhoto([photo]) {
      mutation.reset();
      onChange({ id: randomUUID(), photo });
    }

    if (!receipt) {
      return (
        <>
          <Illustration name="rent" width={150} style={styles.illustration} />
          <Text color="textSecondary" align="center">
            {charge.status === 'submitted' ? t('receipts.replaceIntro') : t('receipts.intro')}
          </Text>
          <PhotoPicker onPick={selectPhoto} />
          <ReceiptTips amountText={amount} />
        </>
      );
    }
    return (
      <>
        <Photo
          photo={receipt.photo}
          label={t('receipts.preview')}
          contentFit="contain"
          style={styles.preview}
        />
        <PhotoPicker onPick={selectPhoto} isCompact isDisabled={mutation.isPending} />
      </>
    );
  }

  return (
    <FormScreen
      {...screenProps}
      footer={
        <>
          <UploadStatus mutation={mutation} />
          <SubmitButton
            form={form}
            label={mutation.isError ? t('common.retry') : t('receipts.submit')}
            icon={mutation.isError ? 'refresh' : undefined}
            isDisabled={!hasPhoto}
          />
        </>
      }
    >
      <FormField form={form} name="receipt">
        {renderPhotoField}
      </FormField>
      <DiscardGuard form={form} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center' },
  preview: {
    flexGrow: 1,
    minHeight: 170,
    borderWidth: spacing.md,
    borderColor: colors.surfaceMuted,
  },
});
