import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteMessageSheet } from '../components/chat/DeleteMessageSheet';
import { MemberByline } from '../components/members/MemberAvatar';
import {
  Banner,
  Button,
  Card,
  IconTile,
  ListRow,
  QueryState,
  RowGroup,
  Screen,
  SectionHeader,
  Text,
} from '../components/ui';
import { DetailSkeleton } from '../components/ui/skeletons';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useInstantLabel } from '../hooks/useDateLabel';
import { useMessageReportQuery } from '../queries/moderation';

function Report({ message }) {
  const { t } = useTranslation();
  const getInstantLabel = useInstantLabel();
  return (
    <>
      <Card>
        <MemberByline
          memberId={message.authorMemberId}
          caption={getInstantLabel(message.createdAt)}
        />
        {message.body === null ? (
          <Banner tone="success" icon="check" message={t('errors.message_not_found')} />
        ) : (
          <Text align="natural">{message.body}</Text>
        )}
      </Card>
      <SectionHeader title={t('chat.report.reasonsTitle')} />
      <RowGroup>
        {message.reasons.map(({ reason, reportCount }) => (
          <ListRow
            key={reason}
            title={t(`chat.report.reasons.${reason}`)}
            subtitle={t('chat.report.count', { count: reportCount })}
            leading={<IconTile icon="flag-outline" tone="warning" />}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="textSecondary">
        {t('chat.report.managerNotice')}
      </Text>
    </>
  );
}

export function MessageReportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { spaceId, messageId } = route.params;
  const { space } = useCurrentSpace();
  const query = useMessageReportQuery(spaceId, messageId);
  const [messageToDelete, setMessageToDelete] = useState(null);

  const footer = query.data && (
    <>
      {query.data.body !== null && (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t('chat.deleteForEveryone')}
          onPress={() => setMessageToDelete(query.data)}
        />
      )}
      <Button
        variant="secondary"
        label={t('chat.report.openChat')}
        onPress={() => navigation.navigate('Space', { spaceId, screen: 'Chat' })}
      />
    </>
  );

  return (
    <Screen
      isScrollable
      title={t('chat.report.title')}
      subtitle={space.name}
      onRefresh={query.refetch}
      footer={footer}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {(message) => <Report message={message} />}
      </QueryState>
      {messageToDelete && (
        <DeleteMessageSheet message={messageToDelete} onClose={() => setMessageToDelete(null)} />
      )}
    </Screen>
  );
}
