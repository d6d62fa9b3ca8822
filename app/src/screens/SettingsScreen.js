import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DisplayNameSheet } from '../components/account/DisplayNameSheet';
import { LanguageGrid } from '../components/account/LanguageGrid';
import { NotificationSettings } from '../components/account/NotificationSettings';
import { SignOutRow } from '../components/account/SignOutRow';
import {
  Avatar,
  Card,
  IconButton,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  SectionHeader,
  SegmentedControl,
} from '../components/ui';
import { useFormatters } from '../hooks/useFormatters';
import { useOptimisticProfile, useUpdateProfileMutation } from '../queries/profile';
import { pickAccountLanguage } from '../services/language';
import { saveThemePreference, THEME_PREFERENCES, useThemeStore } from '../stores/themeStore';

export function SettingsScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const { isolateLeftToRight } = useFormatters();
  const profile = useOptimisticProfile();
  const { mutate: updateProfile } = useUpdateProfileMutation();
  const themePreference = useThemeStore((state) => state.preference);
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <Screen title={t('settings.title')} isScrollable>
      <RowGroup>
        <ListRow
          title={profile.displayName}
          subtitle={isolateLeftToRight(profile.email)}
          leading={<Avatar name={profile.displayName} colorKey={0} size={52} />}
          trailing={
            <IconButton
              icon="pencil-outline"
              variant="muted"
              label={t('settings.editName')}
              onPress={() => setIsEditingName(true)}
            />
          }
        />
      </RowGroup>

      <SectionHeader title={t('settings.appearance')} />
      <SegmentedControl
        variant="surface"
        label={t('settings.appearance')}
        options={THEME_PREFERENCES.map((value) => ({
          value,
          label: t(`settings.themes.${value}`),
        }))}
        value={themePreference}
        onChange={saveThemePreference}
      />

      <SectionHeader title={t('settings.language')} />
      <Card>
        <LanguageGrid
          label={t('settings.language')}
          value={i18n.language}
          onChange={pickAccountLanguage}
        />
      </Card>

      <NotificationSettings
        pushEnabled={profile.pushEnabled}
        onChange={(pushEnabled) => updateProfile({ pushEnabled })}
      />

      <SectionHeader title={t('settings.account')} />
      <RowGroup>
        <SignOutRow />
        <ListRow
          aria-label={t('deleteAccount.title')}
          title={t('deleteAccount.title')}
          titleColor="danger"
          leading={<IconTile icon="trash-can-outline" tone="danger" />}
          hasChevron
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>

      <DisplayNameSheet
        isOpen={isEditingName}
        onClose={() => setIsEditingName(false)}
        displayName={profile.displayName}
      />
    </Screen>
  );
}
