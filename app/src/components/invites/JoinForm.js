import {
  extractInviteCode,
  INVITE_CODE_LENGTH,
  normalizeInviteCode,
} from '@hanjip/domain/inviteCodes';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '../../config/theme';
import { useInvitePreviewQuery } from '../../queries/invites';
import { getErrorMessage, isTransientError } from '../../services/apiErrors';
import { showErrorMessage } from '../../services/feedback';
import { Banner, Button, CodeInput, FormScreen, Text } from '../ui';
import { InvitePreview } from './InvitePreview';
import { InvitePreviewSkeleton } from './InvitePreviewSkeleton';
import { JoinButton } from './JoinButton';

const INVALID_CODE_ERRORS = ['invite_not_found', 'invite_expired'];

function normalizeCodeText(text) {
  return extractInviteCode(text) ?? normalizeInviteCode(text).slice(0, INVITE_CODE_LENGTH);
}

/** Shows every outcome of the lookup but an invalid code, which is the code field's error. */
function LookupResult({ query }) {
  const { t } = useTranslation();
  const { error } = query;
  if (query.isSuccess) return <InvitePreview preview={query.data} />;
  if (query.isLoading) return <InvitePreviewSkeleton />;
  if (!error || INVALID_CODE_ERRORS.includes(error.code)) return null;

  const isMember = error.code === 'already_member';
  return (
    <Banner
      tone={isMember ? 'info' : 'danger'}
      icon={isMember ? 'account-check-outline' : 'alert-circle-outline'}
      message={getErrorMessage(error)}
      actionLabel={isTransientError(error) ? t('common.retry') : undefined}
      onAction={query.refetch}
    />
  );
}

export function JoinForm({ initialText }) {
  const { t } = useTranslation();
  const [inviteCode, setInviteCode] = useState(() => normalizeCodeText(initialText));
  const previewQuery = useInvitePreviewQuery(inviteCode);
  const isCodeInvalid = INVALID_CODE_ERRORS.includes(previewQuery.error?.code);

  function changeCode(nextCode) {
    setInviteCode(nextCode);
    if (nextCode.length === INVITE_CODE_LENGTH) Keyboard.dismiss();
  }

  async function pasteCode() {
    const pastedCode = extractInviteCode(await getStringAsync());
    if (pastedCode) changeCode(pastedCode);
    else showErrorMessage(t('join.nothingToPaste'));
  }

  return (
    <FormScreen
      title={t('join.title')}
      footer={<JoinButton inviteCode={inviteCode} previewQuery={previewQuery} />}
    >
      <Text color="textSecondary">{t('join.intro')}</Text>
      <CodeInput
        label={t('join.code')}
        length={INVITE_CODE_LENGTH}
        value={inviteCode}
        onChangeText={changeCode}
        normalizeText={normalizeCodeText}
        error={isCodeInvalid ? getErrorMessage(previewQuery.error) : undefined}
        autoFocus={initialText === ''}
      />
      <Button
        label={t('join.paste')}
        icon="clipboard-outline"
        variant="text"
        size="small"
        onPress={pasteCode}
        style={styles.pasteButton}
      />
      <LookupResult query={previewQuery} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  pasteButton: { alignSelf: 'center', marginVertical: -spacing.sm },
});
