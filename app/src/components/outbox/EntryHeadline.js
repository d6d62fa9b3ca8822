import { spacing } from '../../config/theme';
import { Amount, Card, Text } from '../ui';

/** What an outbox entry can show of itself when its space is not readable. */
export function EntryHeadline({ title, amountMinor, currency }) {
  return (
    <Card padding={spacing.xl}>
      <Text variant="heading" align="center">
        {title}
      </Text>
      {currency && (
        <Amount variant="display" align="center" amountMinor={amountMinor} currency={currency} />
      )}
    </Card>
  );
}
