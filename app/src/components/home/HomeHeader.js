import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { InboxButton } from '../notifications/InboxButton';
import { IconButton, ScreenHeader, Wordmark } from '../ui';

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenHeader
      leading={<Wordmark />}
      actions={
        <>
          <InboxButton />
          <IconButton
            icon="cog-outline"
            label={t('home.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    />
  );
}
