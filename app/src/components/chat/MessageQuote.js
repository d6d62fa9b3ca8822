import { Card, Text } from '../ui';

const MAX_LINE_COUNT = 3;

/** The start of the message that a sheet acts on. */
export function MessageQuote({ message }) {
  return (
    <Card variant="tinted">
      <Text align="natural" numberOfLines={MAX_LINE_COUNT}>
        {message.body}
      </Text>
    </Card>
  );
}
