import { spacing } from '../../config/theme';
import { Amount, Card, Screen, Text } from '../ui';
import { OutboxActions } from './OutboxActions';
import { OutboxBanner } from './OutboxBanner';

/**
 * A screen that shows an outbox entry from its own `resource` alone, so that it can be read and
 * discarded after access to its space has ended. `actionProps` go to OutboxActions.
 */
export function EntryOverview({ screenTitle, subtitle, entry, resource, ...actionProps }) {
  const { title, amountMinor, currency } = resource;
  return (
    <Screen
      title={screenTitle}
      subtitle={subtitle}
      isScrollable
      footer={<OutboxActions entry={entry} {...actionProps} />}
    >
      <OutboxBanner entry={entry} />
      <Card padding={spacing.xl}>
        <Text variant="heading" align="center">
          {title ?? screenTitle}
        </Text>
        {currency && (
          <Amount variant="display" align="center" amountMinor={amountMinor} currency={currency} />
        )}
      </Card>
    </Screen>
  );
}
