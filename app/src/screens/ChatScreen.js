import { ChatSkeleton } from '../components/chat/ChatSkeleton';
import { Conversation } from '../components/chat/Conversation';
import { QueryState, Screen } from '../components/ui';
import { useMessagesQuery } from '../queries/messages';

export function ChatScreen({ route }) {
  const { spaceId } = route.params;
  const messagesQuery = useMessagesQuery(spaceId);

  return (
    <Screen isTab>
      <QueryState query={messagesQuery} skeleton={<ChatSkeleton />}>
        {([currentSpace]) => <Conversation query={messagesQuery} />}
      </QueryState>
    </Screen>
  );
}
