import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAcceptInviteMutation } from '../../queries/invites';
import { isTransientError } from '../../services/apiErrors';
import { showSuccess } from '../../services/feedback';
import { Button } from '../ui';
import { useCloseScreen } from '../ui/form';

/** Joins the previewed space, or opens it if the user is already a member. */
export function JoinButton({ inviteCode, previewQuery }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const mutation = useAcceptInviteMutation();
  const { data: preview, error, isSuccess } = previewQuery;
  const openSpace = ({ spaceId }) =>
    closeScreen({ nextAction: StackActions.replace('Space', { spaceId }) });

  function joinSpace() {
    mutation.mutate(inviteCode, {
      onSuccess(member) {
        showSuccess(t('join.joined', { name: preview.spaceName }));
        openSpace(member);
      },
      onError(acceptError) {
        // The code became invalid after its preview; a new lookup shows why beside the code.
        if (!isTransientError(acceptError)) previewQuery.refetch();
      },
    });
  }

  if (error?.code === 'already_member') {
    return (
      <Button
        label={t('join.open', { name: error.details.spaceName })}
        onPress={() => openSpace(error.details)}
      />
    );
  }
  return (
    <Button
      label={isSuccess ? t('join.submitNamed', { name: preview.spaceName }) : t('join.submit')}
      isDisabled={!isSuccess}
      isBusy={mutation.isPending}
      onPress={joinSpace}
    />
  );
}
