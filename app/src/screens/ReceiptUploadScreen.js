import { isChargeUnpaid } from '@hanjip/domain/rentCharges';
import { uploadReceiptSchema } from '@hanjip/domain/schemas/rentSchemas';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Photo } from '../components/photos/Photo';
import { PhotoPicker } from '../components/photos/PhotoPicker';
import { usePhotoForm } from '../components/photos/usePhotoForm';
import { ChargeNotice } from '../components/rent/ChargeNotice';
import { AmountAndDateFields } from '../components/rent/paymentFields';
import { Banner, Card, FormScreen, Icon, Illustration, ProgressBar, Text } from '../components/ui';
import { FormField, FormLoader, SubmitButton, useCloseScreen } from '../components/ui/form';
import { spacing } from '../config/theme';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useFormatters } from '../hooks/useFormatters';
import { useIsOnline } from '../hooks/useIsOnline';
import { useSpaceDate } from '../hooks/useSpaceDate';
import { createThemedStyles } from '../hooks/useTheme';
import { DiscardGuard } from '../modals/DiscardGuard';
import { useChargeQuery } from '../queries/charges';
import { useSubmitReceiptMutation } from '../queries/receipts';
import { showSuccess } from '../services/feedback';
import { toAmountInput } from '../utils/amountInput';

/** The progress or the failure of `mutation`, from useSubmitReceiptMutation. */
function UploadStatus({ mutation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatWholePercent } = useFormatters();
  const isOnline = useIsOnline();

  if (mutation.isPending) {
    const percent = formatWholePercent(Math.round(mutation.progress * 100));
    const label = t('receipts.uploading', { percent });
    return (
      <View style={styles.progress}>
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
        <ProgressBar progress={mutation.progress} label={label} height={8} />
      </View>
    );
  }
  if (!isOnline) {
    return <Banner tone="warning" icon="wifi-off" message={t('receipts.offlineMessage')} />;
  }
  if (!mutation.isError) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={t('receipts.failedTitle')}
      message={t('receipts.failedMessage')}
    />
  );
}

/** What the photo must show for the receipt to be verified. */
function ReceiptTips({ amountText }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tips = [
    t('receipts.tips.amount', { amount: amountText }),
    t('receipts.tips.date'),
    t('receipts.tips.account'),
  ];

  return (
    <Card variant="tinted">
      <Text variant="bodyStrong">{t('receipts.tips.title')}</Text>
      {tips.map((tip) => (
        <View key={tip} style={styles.tip}>
          <Icon name="check-circle-outline" size={20} color="primaryDark" />
          <Text style={styles.text}>{tip}</Text>
        </View>
      ))}
    </Card>
  );
}

function ReceiptUploadForm({ charge }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { space } = useCurrentSpace();
  const closeScreen = useCloseScreen();
  const { formatMonth, formatMoney } = useFormatters();
  const mutation = useSubmitReceiptMutation({
    spaceId: space.id,
    chargeId: charge.id,
    handledErrorCodes: ['connection_failed'],
  });
  const { form, pickPhotos } = usePhotoForm({
    defaultValues: {
      photo: null,
      amountMinor: toAmountInput(charge.outstandingMinor, space.currency),
      paidDate: useSpaceDate(space),
    },
    addPhotos: (_values, [photo]) => ({ photo }),
    schema: uploadReceiptSchema.omit({ id: true }),
    currency: space.currency,
    buildRequest: ({ paidDate }, { parseAmount }) => ({
      amountMinor: parseAmount('amountMinor', space.currency),
      paidDate,
    }),
    async onSubmit(request) {
      await mutation.mutateAsync({ ...request, photo: form.getFieldValue('photo') });
      showSuccess(t('receipts.sent'));
      closeScreen();
    },
  });
  const hasPhoto = useStore(form.store, (state) => state.values.photo !== null);
  const amount = formatMoney(charge.outstandingMinor, space.currency);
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

  function renderPhotoField({ value: photo }) {
    if (!photo) {
      return (
        <>
          <Illustration name="rent" width={150} style={styles.illustration} />
          <Text color="textSecondary" align="center">
            {charge.status === 'submitted' ? t('receipts.replaceIntro') : t('receipts.intro')}
          </Text>
          <PhotoPicker pickPhotos={pickPhotos} />
          <ReceiptTips amountText={amount} />
        </>
      );
    }
    return (
      <>
        <Photo
          photo={photo}
          label={t('receipts.preview')}
          contentFit="contain"
          style={styles.preview}
        />
        <PhotoPicker
          pickPhotos={pickPhotos}
          onPick={mutation.reset}
          isCompact
          isDisabled={mutation.isPending}
        />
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
      <FormField form={form} name="photo">
        {renderPhotoField}
      </FormField>
      {hasPhoto && <AmountAndDateFields form={form} />}
      <DiscardGuard form={form} />
    </FormScreen>
  );
}

export function ReceiptUploadScreen({ route }) {
  const { spaceId, chargeId } = route.params;
  const { t } = useTranslation();
  const query = useChargeQuery(spaceId, chargeId);

  return (
    <FormLoader title={t('receipts.upload')} query={query}>
      {(charge) => <ReceiptUploadForm charge={charge} />}
    </FormLoader>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  progress: { gap: spacing.xs, paddingBottom: spacing.xs },
  tip: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  illustration: { alignSelf: 'center' },
  preview: {
    flexGrow: 1,
    minHeight: 170,
    borderWidth: spacing.md,
    borderColor: colors.surfaceMuted,
  },
}));
