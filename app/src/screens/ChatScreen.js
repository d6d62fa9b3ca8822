import { ChatSkeleton } from '../components/chat/ChatSkeleton';
import { Conversation } from '../components/chat/Conversation';
import { QueryState, Screen } from '../components/ui';
import { useHousehold } from '../hooks/useHousehold';
import { useMessagesQuery } from '../queries/messages';

export function ChatScreen({ route }) {
  const { spaceId } = route.params;
  const householdQuery = useHousehold(spaceId);
  const messagesQuery = useMessagesQuery(spaceId);

  return (
    <Screen isTab>
      <QueryState queries={[householdQuery, messagesQuery]} skeleton={<ChatSkeleton />}>
        {([household]) => <Conversation household={household} query={messagesQuery} />}
      </QueryState>
    </Screen>
  );
}
