import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useArchiveSpaceMutation, useHomeQuery } from '../../queries/home';
import { showErrorMessage, showSuccess } from '../../services/feedback';

/** Returns the ActionSheet action that archives or restores a friend group, or null for a property. */
export function useArchiveAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, kind, name } = useCurrentSpace().space;
  const isArchivable = kind === 'friend_group';
  const homeQuery = useHomeQuery({ isCacheOnly: !isArchivable });
  const homeSpace = homeQuery.data?.spaces.find((space) => space.id === id);
  const mutation = useArchiveSpaceMutation(id, {
    onSuccess(isArchived) {
      showSuccess(isArchived ? t('archive.archived', { name }) : t('archive.restored', { name }));
      if (isArchived && navigation.isFocused()) navigation.popTo('Home');
    },
  });

  function archiveGroup() {
    // The server would accept, because it lacks the outbox's operations.
    const hasPendingBalance = homeSpace?.pendingCount > 0 && homeSpace.netMinor !== 0;
    if (hasPendingBalance) showErrorMessage(t('errors.archive_balance_open'));
    else mutation.mutate(true);
  }

  if (!isArchivable) return null;
  if (homeSpace?.isArchived) {
    const onPress = () => mutation.mutate(false);
    return { label: t('archive.restore'), icon: 'archive-arrow-up-outline', tone: 'pink', onPress };
  }
  return {
    label: t('archive.archive'),
    description: t('archive.archiveHint'),
    icon: 'archive-outline',
    tone: 'pink',
    onPress: archiveGroup,
  };
}
