import { correctChargeSchema } from '@hanjip/domain/schemas/rentSchemas';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useCorrectChargeMutation } from '../../queries/charges';
import { showSuccess } from '../../services/feedback';
import { ChargeFormSheet } from './ChargeFormSheet';

export function CorrectChargeSheet({ charge, onClose }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const mutation = useCorrectChargeMutation(space.id, charge.id);

  async function correctCharge(request) {
    await mutation.mutateAsync(request);
    showSuccess(t('rent.actions.correct.done'));
  }

  return (
    <ChargeFormSheet
      title={t('rent.actions.correct.label')}
      submitLabel={t('common.save')}
      charge={charge}
      schema={correctChargeSchema}
      onSubmit={correctCharge}
      onClose={onClose}
    />
  );
}
