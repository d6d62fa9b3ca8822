import { MAX_REJECT_REASON_LENGTH, REJECT_REASON_PRESETS } from '@hanjip/domain/rentCharges';
import { rejectReceiptSchema } from '@hanjip/domain/schemas/rentSchemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { Sheet } from '../../modals/Sheet';
import { useDecideReceiptMutation } from '../../queries/receipts';
import { showSuccess } from '../../services/feedback';
import { RadioOption } from '../ui';
import {
  FormTextField,
  SubmitButton,
  useCloseSheet,
  useFormValue,
  useRequestForm,
} from '../ui/form';

const FREE_TEXT_OPTION = 'other';
const OPTIONS = [...REJECT_REASON_PRESETS, FREE_TEXT_OPTION];

export function RejectReceiptSheet({ receiptId, onClose }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const closeSheet = useCloseSheet(onClose);
  const mutation = useDecideReceiptMutation({ spaceId: space.id, receiptId });
  const form = useRequestForm({
    defaultValues: { option: null, rejectReason: '' },
    schema: rejectReceiptSchema,
    buildRequest: ({ option, rejectReason }) => ({
      decision: 'rejected',
      rejectReason: option === FREE_TEXT_OPTION ? rejectReason.trim() : option,
    }),
    async onSubmit(request) {
      await mutation.mutateAsync(request);
      showSuccess(t('receipts.rejected'));
      closeSheet();
    },
  });
  const selectedOption = useFormValue(form, 'option');

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('receipts.rejectTitle')}
      subtitle={t('receipts.rejectSubtitle')}
    >
      <View role="radiogroup" aria-label={t('receipts.rejectTitle')}>
        {OPTIONS.map((option) => (
          <RadioOption
            key={option}
            label={t(`receipts.rejectReasons.${option}`)}
            isSelected={option === selectedOption}
            onPress={() => form.setFieldValue('option', option)}
          />
        ))}
      </View>
      {selectedOption === FREE_TEXT_OPTION && (
        <FormTextField
          form={form}
          name="rejectReason"
          label={t('receipts.reason')}
          maxLength={MAX_REJECT_REASON_LENGTH}
          hasCounter
          multiline
          autoFocus
        />
      )}
      <SubmitButton
        form={form}
        label={t('receipts.confirmReject')}
        variant="danger"
        isDisabled={selectedOption === null}
      />
    </Sheet>
  );
}
