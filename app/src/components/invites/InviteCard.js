import { formatInviteCode } from '@hanjip/domain/inviteCodes';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { ConfirmSheet } from '../../modals/ConfirmSheet';
import { Sheet } from '../../modals/Sheet';
import { useRegenerateInviteMutation } from '../../queries/invites';
import { showSuccess } from '../../services/feedback';
import { Banner, Button, SummaryCard } from '../ui';
import { InviteCodePanel, isInviteExpired } from './InviteCodePanel';

function GeneralInviteSheet({ onClose }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const { isolateLeftToRight } = useFormatters();
  const mutation = useRegenerateInviteMutation(space.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const invite = { inviteCode: space.inviteCode, expiresAt: space.inviteExpiresAt };
  const isExpired = isInviteExpired(invite);

  function regenerateCode() {
    mutation.mutate(undefined, {
      onSuccess() {
        showSuccess(t('invites.regenerated'));
        setIsConfirming(false);
      },
    });
  }

  return (
    <>
      <Sheet
        isOpen={!isConfirming}
        onClose={onClose}
        title={t('invites.generalTitle', { name: space.name })}
        subtitle={isExpired ? undefined : t('invites.generalSubtitle')}
      >
        <InviteCodePanel invite={invite} />
        <Button
          label={t('invites.regenerate')}
          icon="refresh"
          variant={isExpired ? 'primary' : 'text'}
          size={isExpired ? 'large' : 'small'}
          isBusy={mutation.isPending}
          onPress={isExpired ? regenerateCode : () => setIsConfirming(true)}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="refresh"
        title={t('invites.regenerateTitle')}
        message={t('invites.regenerateMessage', {
          code: isolateLeftToRight(formatInviteCode(space.inviteCode)),
        })}
        confirmLabel={t('invites.replace')}
        isBusy={mutation.isPending}
        onConfirm={regenerateCode}
      />
    </>
  );
}

export function InviteCard() {
  const { t } = useTranslation();
  const { space, activeMembers } = useCurrentSpace();
  const navigation = useNavigation();
  const { isInviteCodeOpen } = useRoute().params;
  const isProperty = space.kind === 'property';

  if (!space.inviteCode) {
    const { name } = activeMembers.find(({ isManager }) => isManager);
    return <Banner icon="key-outline" message={t('invites.askManager', { name })} />;
  }

  return (
    <>
      <SummaryCard
        title={isProperty ? t('invites.propertyTitle') : t('invites.groupTitle')}
        caption={isProperty ? t('invites.propertyCaption') : t('invites.groupCaption')}
        actions={
          <>
            <Button
              label={t('invites.showCode')}
              icon="key-outline"
              size="small"
              onPress={() => navigation.setParams({ isInviteCodeOpen: true })}
              style={styles.action}
            />
            {isProperty && (
              <Button
                label={t('invites.personal')}
                variant="onDark"
                size="small"
                onPress={() => navigation.navigate('PersonalInvite', { spaceId: space.id })}
                style={styles.action}
              />
            )}
          </>
        }
      />
      {isInviteCodeOpen && (
        <GeneralInviteSheet onClose={() => navigation.setParams({ isInviteCodeOpen: false })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
