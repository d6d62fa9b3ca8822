import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GuestNamesField } from '../components/spaces/GuestNamesField';
import { SpaceAppearanceField } from '../components/spaces/SpaceAppearance';
import { CurrencyField, SpaceNameField } from '../components/spaces/spaceFields';
import { useCreateSpaceForm } from '../components/spaces/useCreateSpaceForm';
import { FormScreen, Illustration, Text } from '../components/ui';
import { SubmitButton } from '../components/ui/form';
import { spacing } from '../config/theme';

export function CreateGroupScreen() {
  const { t } = useTranslation();
  const { form, sheets } = useCreateSpaceForm({ kind: 'friend_group' });

  return (
    <FormScreen
      title={t('spaceForm.createGroupTitle')}
      footer={<SubmitButton form={form} label={t('spaceForm.createGroup')} />}
    >
      <View style={styles.intro}>
        <Illustration name="balances" width={150} />
        <Text color="textSecondary" align="center">
          {t('spaceForm.groupIntro')}
        </Text>
      </View>
      <SpaceNameField form={form} kind="friend_group" autoFocus />
      <GuestNamesField form={form} hint={t('spaceForm.groupGuestsHint')} />
      <SpaceAppearanceField form={form} kind="friend_group" />
      <CurrencyField form={form} />
      {sheets}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xl },
});
