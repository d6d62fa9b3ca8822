import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  EmptyState,
  List,
  ListRow,
  QueryState,
  Screen,
  Text,
} from '../components/ui';
import { ListSkeleton } from '../components/ui/skeletons';
import { useDateLabel } from '../hooks/useDateLabel';
import { useBlocksQuery, useUnblockMutation } from '../queries/moderation';
import { showSuccess } from '../services/feedback';
import { getDeviceDate } from '../utils/deviceDate';

function BlockRow({ block, isBusy, onUnblock }) {
  const { t } = useTranslation();
  const getDateLabel = useDateLabel();
  const name = block.name ?? t('common.formerMember');
  return (
    <ListRow
      title={name}
      titleLines={2}
      subtitle={getDateLabel(getDeviceDate(block.createdAt))}
      leading={<Avatar name={block.name} colorKey={0} />}
      trailing={
        <Button
          variant="secondary"
          size="small"
          label={t('chat.block.unblock')}
          aria-label={t('chat.block.unblockPerson', { name })}
          isBusy={isBusy}
          onPress={() => onUnblock(block.id, name)}
        />
      }
    />
  );
}

export function BlockedPeopleScreen() {
  const { t } = useTranslation();
  const query = useBlocksQuery();
  const unblockMutation = useUnblockMutation();

  function unblockPerson(blockId, name) {
    unblockMutation.mutate(blockId, {
      onSuccess: () => showSuccess(t('chat.block.unblocked', { name })),
    });
  }

  return (
    <Screen title={t('chat.block.listTitle')}>
      <QueryState query={query} skeleton={<ListSkeleton rowCount={2} leading="circle" />}>
        {(blocks) => (
          <List
            query={query}
            items={blocks}
            renderItem={(block) => (
              <BlockRow
                block={block}
                isBusy={unblockMutation.isPending && unblockMutation.variables === block.id}
                onUnblock={unblockPerson}
              />
            )}
            footer={
              blocks.length > 0 && (
                <Text variant="caption" color="textSecondary">
                  {t('chat.block.listHint')}
                </Text>
              )
            }
            empty={
              <EmptyState
                illustration="chat"
                title={t('chat.block.emptyTitle')}
                message={t('chat.block.emptyMessage')}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
