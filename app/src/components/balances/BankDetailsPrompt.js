import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useOwnBankDetailsQuery, useSetOwnBankDetailsMutation } from '../../queries/bankDetails';
import { useSessionValue } from '../../queries/deviceValues';
import { showSuccess } from '../../services/feedback';
import { BankAccountRow } from '../settlements/BankAccountRow';
import { Button, Card, IconButton, Text } from '../ui';

/** Asks a user who is owed money for an account, and offers the one from another of their spaces. */
export function BankDetailsPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { space } = useCurrentSpace();
  const { bankDetails, sourceSpace } = useOwnBankDetailsQuery(space.id).data ?? {};
  const mutation = useSetOwnBankDetailsMutation(space.id, {
    onSuccess: () => showSuccess(t('bankDetails.saved')),
  });
  const [dismissal, setDismissal] = useSessionValue(`isBankPromptDismissed.${space.id}`);
  if (bankDetails !== null || dismissal !== null) return null;

  return (
    <Card>
      <View style={styles.heading}>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{t('bankDetails.promptTitle')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('bankDetails.ownVisibility', { spaceName: space.name })}
          </Text>
        </View>
        <IconButton
          icon="close"
          variant="plain"
          label={t('push.notNow')}
          onPress={() => setDismissal('true')}
          style={styles.closeButton}
        />
      </View>
      {sourceSpace && (
        <BankAccountRow bankDetails={sourceSpace.bankDetails} isInset trailing={null} />
      )}
      <View style={styles.actions}>
        {sourceSpace && (
          <Button
            label={t('bankDetails.useSaved')}
            size="small"
            isBusy={mutation.isPending}
            onPress={() => mutation.mutate({ bankDetails: sourceSpace.bankDetails })}
            style={styles.action}
          />
        )}
        <Button
          label={sourceSpace ? t('bankDetails.useAnother') : t('bankDetails.addOwn')}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('BankDetails', { spaceId: space.id })}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start' },
  texts: { flex: 1, gap: 2 },
  closeButton: { marginTop: -10, marginEnd: -10 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
