import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { MemberAvatar } from '../members/MemberAvatar';
import { Amount, ListRow, Text } from '../ui';

/**
 * What one member paid or owes of an expense or a bill. `amountMinor` is omitted while it is
 * unknown, and `original` is `{ amountMinor, currency }` in an expense's foreign currency.
 */
export function ShareRow({ memberId, amountMinor, currency, original, ...rowProps }) {
  const { getMemberLabel, getMember } = useCurrentSpace();
  const { formatMoney } = useFormatters();

  return (
    <ListRow
      {...rowProps}
      title={getMemberLabel(memberId)}
      leading={<MemberAvatar member={getMember(memberId)} />}
      trailing={
        amountMinor !== undefined && (
          <>
            <Amount amountMinor={amountMinor} currency={currency} align="end" />
            {original && (
              <Text variant="small" color="textSecondary" align="end">
                {formatMoney(original.amountMinor, original.currency)}
              </Text>
            )}
          </>
        )
      }
    />
  );
}
