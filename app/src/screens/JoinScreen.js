import {
  extractInviteCode,
  INVITE_CODE_LENGTH,
  normalizeInviteCode,
} from '@hanjip/domain/inviteCodes';
import { StackActions } from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { InvitePreview } from '../components/invites/InvitePreview';
import { getFirstTab } from '../components/members/memberRoles';
import { Banner, Button, Card, CodeInput, FormScreen, Text } from '../components/ui';
import { useCloseScreen } from '../components/ui/form';
import { SkeletonBlock, SkeletonGroup, SkeletonRows } from '../components/ui/skeletons';
import { radii, spacing } from '../config/theme';
import { useAcceptInviteMutation, useInvitePreviewQuery } from '../queries/invites';
import { getErrorMessage, isTransientError } from '../services/apiErrors';
import { showErrorMessage, showSuccess } from '../services/feedback';

const INVALID_CODE_ERRORS = ['invite_not_found', 'invite_expired'];

/** Joins the previewed space, or opens it if the user is already a member. */
function JoinButton({ inviteCode, previewQuery }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const mutation = useAcceptInviteMutation();
  const { data: preview, error, isSuccess } = previewQuery;
  const openSpace = (spaceId, screen) =>
    closeScreen({ nextAction: StackActions.replace('Space', { spaceId, screen }) });

  function joinSpace() {
    mutation.mutate(inviteCode, {
      onSuccess(member) {
        showSuccess(t('join.joined', { name: preview.spaceName }));
        const hasRent = preview.monthlyRentMinor !== null;
        openSpace(member.spaceId, hasRent ? 'Rent' : getFirstTab(member));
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
        onPress={() => openSpace(error.details.spaceId, getFirstTab(error.details))}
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

function InvitePreviewSkeleton() {
  return (
    <SkeletonGroup>
      <Card variant="tinted">
        <View style={styles.heading}>
          <SkeletonBlock width={72} height={72} radius={radii.xl} />
          <SkeletonBlock width={150} height={20} />
          <SkeletonBlock width={110} />
        </View>
        <SkeletonRows rowCount={2} leading="none" />
      </Card>
    </SkeletonGroup>
  );
}

/** Returns the part of `text` that was inserted into `previousText`, or '' if it replaced that. */
function getInsertedText(text, previousText) {
  const { length } = previousText;
  // Equal characters make several indexes match, and the caret is likeliest at either end.
  const caretIndex = [length, ...Array(length).keys()].find(
    (index) =>
      text.startsWith(previousText.slice(0, index)) && text.endsWith(previousText.slice(index)),
  );
  if (caretIndex === undefined) return '';
  return text.slice(caretIndex, text.length - (length - caretIndex));
}

/** A whole code that is pasted into `previousCode`, at any caret index, replaces it. */
function normalizeCodeText(text, previousCode = '') {
  return (
    extractInviteCode(getInsertedText(text, previousCode)) ??
    extractInviteCode(text) ??
    normalizeInviteCode(text).slice(0, INVITE_CODE_LENGTH)
  );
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

function JoinForm({ initialText }) {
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
      {initialText === '' && <Text color="textSecondary">{t('join.intro')}</Text>}
      <CodeInput
        label={t('join.code')}
        length={INVITE_CODE_LENGTH}
        value={inviteCode}
        onChangeText={changeCode}
        normalizeText={(text) => normalizeCodeText(text, inviteCode)}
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

export function JoinScreen({ route }) {
  const linkedCode = route.params?.inviteCode ?? '';
  // The key starts a new form when another link arrives while this screen is open.
  return <JoinForm key={linkedCode} initialText={linkedCode} />;
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  pasteButton: { alignSelf: 'center', marginVertical: -spacing.sm },
});
