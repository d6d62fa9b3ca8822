import { View } from 'react-native';

import { Conversation } from '../components/chat/Conversation';
import { QueryState, Screen } from '../components/ui';
import { SkeletonBlock, SkeletonGroup } from '../components/ui/skeletons';
import { radii } from '../config/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { useHistoryQuery } from '../queries/messages';

const BUBBLES = [
  { width: '62%', height: 60, isOwn: false },
  { width: '44%', height: 40, isOwn: false },
  { width: '56%', height: 40, isOwn: true },
  { width: '70%', height: 80, isOwn: false },
  { width: '48%', height: 60, isOwn: true },
];

function ChatSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.skeleton}>
      {BUBBLES.map(({ width, height, isOwn }) => (
        <View key={width} style={isOwn && styles.ownRow}>
          <SkeletonBlock width={width} height={height} radius={radii.md} style={styles.bubble} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function ChatScreen({ route }) {
  const { spaceId } = route.params;
  const historyQuery = useHistoryQuery(spaceId);

  return (
    <Screen isTab>
      <QueryState query={historyQuery} skeleton={<ChatSkeleton />}>
        {(history) => <Conversation history={history} />}
      </QueryState>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  skeleton: { flexGrow: 1, justifyContent: 'flex-end' },
  bubble: { backgroundColor: colors.surface },
  ownRow: { alignItems: 'flex-end' },
}));
