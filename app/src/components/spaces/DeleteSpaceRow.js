import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { ConfirmSheet } from '../../modals/ConfirmSheet';
import { useDeleteSpaceMutation } from '../../queries/spaces';
import { showSuccess } from '../../services/feedback';
import { listOtherAccountMembers } from '../members/memberRoles';
import { IconTile, ListRow } from '../ui';
import { useCloseScreen } from '../ui/form';

export function DeleteSpaceRow() {
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  const closeScreen = useCloseScreen();
  const { id, kind, name } = currentSpace.space;
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useDeleteSpaceMutation(id, {
    onSuccess() {
      showSuccess(t('spaceSettings.deleted', { name }));
      setIsConfirming(false);
      closeScreen({ nextAction: StackActions.popTo('Home') });
    },
  });
  const canDelete = listOtherAccountMembers(currentSpace).length === 0;
  const [label, message] =
    kind === 'property'
      ? [t('spaceSettings.deleteProperty'), t('spaceSettings.deletePropertyMessage')]
      : [t('spaceSettings.deleteGroup'), t('spaceSettings.deleteGroupMessage')];

  return (
    <>
      <ListRow
        title={label}
        titleColor={canDelete ? 'danger' : 'textSecondary'}
        subtitle={canDelete ? undefined : t('spaceSettings.deleteUnavailable')}
        leading={<IconTile icon="trash-can-outline" tone={canDelete ? 'danger' : 'neutral'} />}
        onPress={canDelete ? () => setIsConfirming(true) : undefined}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="trash-can-outline"
        title={t('spaceSettings.deleteTitle', { name })}
        message={message}
        confirmLabel={t('common.delete')}
        isBusy={mutation.isPending}
        onConfirm={() => mutation.mutate()}
      />
    </>
  );
}
