import { profileSchema } from '@hanjip/domain/schemas/profileSchemas';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AboutSection } from '../components/account/aboutLinks';
import { DisplayNameField, LanguageGrid } from '../components/account/profileFields';
import { SignOutRow } from '../components/account/SignOutRow';
import { PushPermissionBanner } from '../components/notifications/PushPermissionBanner';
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
  SwitchRow,
  Text,
} from '../components/ui';
import { SubmitButton, useRequestForm } from '../components/ui/form';
import { useFormatters } from '../hooks/useFormatters';
import { Sheet } from '../modals/Sheet';
import { useOptimisticProfile, useUpdateProfileMutation } from '../queries/profile';
import { showSuccess } from '../services/feedback';
import { pickAccountLanguage } from '../services/language';
import { saveThemePreference, THEME_PREFERENCES, useThemeStore } from '../stores/themeStore';

function NotificationSettings({ pushEnabled, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('settings.notifications')} />
      <PushPermissionBanner />
      <RowGroup>
        <SwitchRow
          label={t('settings.payments')}
          description={t('settings.paymentsCaption')}
          icon="cash-check"
          tone="success"
          value={pushEnabled.payments}
          onChange={(payments) => onChange({ payments })}
        />
        <SwitchRow
          label={t('settings.bills')}
          description={t('settings.billsCaption')}
          icon="calendar-clock"
          tone="warning"
          value={pushEnabled.bills}
          onChange={(bills) => onChange({ bills })}
        />
        <SwitchRow
          label={t('settings.announcements')}
          description={t('settings.announcementsCaption')}
          icon="bullhorn-outline"
          tone="purple"
          value={pushEnabled.announcements}
          onChange={(announcements) => onChange({ announcements })}
        />
        <SwitchRow
          label={t('space.tabs.Chat')}
          description={t('settings.chatCaption')}
          icon="chat-outline"
          tone="info"
          value={pushEnabled.chat ?? true}
          onChange={(chat) => onChange({ chat })}
        />
      </RowGroup>
      <Text variant="caption" color="textSecondary">
        {t('settings.notificationsHint')}
      </Text>
    </>
  );
}

function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('settings.account')} />
      <RowGroup>
        <ListRow
          title={t('changeEmail.title')}
          leading={<IconTile icon="email-edit-outline" tone="info" />}
          hasChevron
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <ListRow
          title={t('phones.title')}
          leading={<IconTile icon="cellphone-key" tone="purple" />}
          hasChevron
          onPress={() => navigation.navigate('SignedInPhones')}
        />
        <ListRow
          title={t('pastHomes.title')}
          leading={<IconTile icon="home-clock-outline" tone="teal" />}
          hasChevron
          onPress={() => navigation.navigate('PastHomes')}
        />
        <ListRow
          title={t('chat.block.listTitle')}
          leading={<IconTile icon="account-cancel-outline" tone="orange" />}
          hasChevron
          onPress={() => navigation.navigate('BlockedPeople')}
        />
      </RowGroup>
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
    </>
  );
}

const displayNameSchema = profileSchema.pick({ displayName: true });

function DisplayNameForm({ displayName, onSaved }) {
  const { t } = useTranslation();
  const updateProfileMutation = useUpdateProfileMutation();
  const form = useRequestForm({
    defaultValues: { displayName },
    schema: displayNameSchema,
    async onSubmit(change) {
      await updateProfileMutation.mutateAsync(change);
      showSuccess(t('settings.nameSaved'));
      onSaved();
    },
  });

  return (
    <>
      <DisplayNameField form={form} />
      <SubmitButton form={form} label={t('common.save')} />
    </>
  );
}

function DisplayNameSheet({ isOpen, onClose, displayName }) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('settings.editName')}>
      <DisplayNameForm displayName={displayName} onSaved={onClose} />
    </Sheet>
  );
}

export function SettingsScreen() {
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
          titleLines={2}
          subtitle={isolateLeftToRight(profile.email)}
          leading={<Avatar name={profile.displayName} colorKey={0} size={44} />}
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

      <SectionHeader title={t('settings.language')} />
      <Card>
        <LanguageGrid
          label={t('settings.language')}
          value={i18n.language}
          onChange={pickAccountLanguage}
        />
      </Card>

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

      <NotificationSettings
        pushEnabled={profile.pushEnabled}
        onChange={(pushEnabled) => updateProfile({ pushEnabled })}
      />

      <AccountSection />
      <AboutSection />

      <DisplayNameSheet
        isOpen={isEditingName}
        onClose={() => setIsEditingName(false)}
        displayName={profile.displayName}
      />
    </Screen>
  );
}
