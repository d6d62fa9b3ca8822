import { useFormatters } from '../../hooks/useFormatters';
import { MemberAvatar } from '../space/MemberAvatar';
import { Amount, ListRow } from '../ui';

/** A member's part of a stored split. `basisPoints` and `shareMinor` are shown when given. */
export function ShareRow({ household, memberId, basisPoints, shareMinor, titleAccessory }) {
  const { formatPercent } = useFormatters();

  return (
    <ListRow
      title={household.getMemberLabel(memberId)}
      titleAccessory={titleAccessory}
      subtitle={Number.isInteger(basisPoints) ? formatPercent(basisPoints) : undefined}
      leading={<MemberAvatar member={household.getMember(memberId)} />}
      trailing={
        shareMinor !== undefined && (
          <Amount amountMinor={shareMinor} currency={household.space.currency} align="end" />
        )
      }
    />
  );
}
