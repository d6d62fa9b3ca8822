import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, SummaryCard } from '../ui';
import { GeneralInviteSheet } from './GeneralInviteSheet';

export function InviteCard() {
  const { t } = useTranslation();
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
        <GeneralInviteSheet
          space={space}
          onClose={() => navigation.setParams({ isInviteCodeOpen: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
