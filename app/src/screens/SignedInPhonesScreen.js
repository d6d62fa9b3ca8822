import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutRow } from '../components/account/SignOutRow';
import {
  IconButton,
  IconTile,
  ListRow,
  QueryState,
  RowGroup,
  Screen,
  SectionHeader,
  Text,
} from '../components/ui';
import { ListSkeleton } from '../components/ui/skeletons';
import { useAdapters } from '../hooks/useAdapters';
import { useDateLabel } from '../hooks/useDateLabel';
import { ConfirmSheet } from '../modals/ConfirmSheet';
import { useRevokeSessionMutation, useSessionsQuery } from '../queries/sessions';
import { showSuccess } from '../services/feedback';
import { getDeviceDate } from '../utils/deviceDate';

const PLATFORMS = {
  ios: { name: 'iOS', icon: 'apple' },
  android: { name: 'Android', icon: 'android' },
};

function PhoneRow({ name, platform, status, tone, signOutButton }) {
  const { name: platformName, icon = 'cellphone' } = PLATFORMS[platform] ?? {};
  return (
    <ListRow
      title={name}
      subtitle={platformName}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={signOutButton}
    >
      <Text variant="caption" color="textSecondary">
        {status}
      </Text>
    </ListRow>
  );
}

/** Described by the phone itself, because a session that began in 1.0.0 has no name. */
function ThisPhoneRow() {
  const { t } = useTranslation();
  const { deviceInfo } = useAdapters();
  return (
    <PhoneRow
      name={deviceInfo.name ?? t('phones.thisPhone')}
      platform={deviceInfo.platform}
      status={t('phones.inUse')}
      tone="success"
    />
  );
}

function OtherPhones({ sessions }) {
  const { t } = useTranslation();
  const getDateLabel = useDateLabel();
  const revokeMutation = useRevokeSessionMutation();
  // The phone is kept after the sheet closes, so that its name stays during the transition.
  const [confirmation, setConfirmation] = useState({ isOpen: false, name: '' });

  function closeConfirmation() {
    setConfirmation((current) => ({ ...current, isOpen: false }));
  }

  function signOutPhone() {
    revokeMutation.mutate(confirmation.sessionId, {
      onSuccess() {
        closeConfirmation();
        showSuccess(t('phones.signedOut'));
      },
    });
  }

  function renderPhone({ id, deviceName, platform, lastUsedAt }) {
    const name = deviceName ?? t('phones.unnamed');
    const openConfirmation = () => setConfirmation({ isOpen: true, sessionId: id, name });
    return (
      <PhoneRow
        key={id}
        name={name}
        platform={platform}
        // The server records the last use to the hour, so a time of day would mislead.
        status={t('phones.lastUsed', { date: getDateLabel(getDeviceDate(lastUsedAt)) })}
        tone="neutral"
        signOutButton={
          <IconButton
            icon="logout"
            variant="muted"
            label={t('phones.signOutLabel', { name })}
            onPress={openConfirmation}
          />
        }
      />
    );
  }

  return (
    <>
      <RowGroup>
        {sessions.length > 0 ? (
          sessions.map(renderPhone)
        ) : (
          <ListRow
            subtitle={t('phones.noOtherPhones')}
            leading={<IconTile icon="shield-check-outline" tone="success" />}
          />
        )}
      </RowGroup>
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        onClose={closeConfirmation}
        icon="cellphone-remove"
        title={t('phones.signOutTitle', { name: confirmation.name })}
        message={t('phones.signOutMessage')}
        confirmLabel={t('settings.signOut')}
        isBusy={revokeMutation.isPending}
        onConfirm={signOutPhone}
      />
    </>
  );
}

export function SignedInPhonesScreen() {
  const { t } = useTranslation();
  const query = useSessionsQuery();

  return (
    <Screen title={t('phones.title')} isScrollable onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<ListSkeleton />}>
        {(sessions) => (
          <>
            <SectionHeader title={t('phones.thisPhone')} />
            <RowGroup>
              <ThisPhoneRow />
              <SignOutRow />
            </RowGroup>
            <SectionHeader title={t('phones.otherPhones')} />
            <OtherPhones sessions={sessions.filter(({ isCurrent }) => !isCurrent)} />
            <Text variant="caption" color="textSecondary">
              {t('phones.hint')}
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
