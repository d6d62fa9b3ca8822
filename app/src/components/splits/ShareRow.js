import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { MemberAvatar } from '../members/MemberAvatar';
import { Amount, ListRow } from '../ui';

/** A member's part of a stored split. `basisPoints` and `shareMinor` are shown when given. */
export function ShareRow({ memberId, basisPoints, shareMinor, titleAccessory }) {
  const { getMemberLabel, getMember, space } = useCurrentSpace();
  const { formatPercent } = useFormatters();

  return (
    <ListRow
      title={getMemberLabel(memberId)}
      titleAccessory={titleAccessory}
      subtitle={Number.isInteger(basisPoints) ? formatPercent(basisPoints) : undefined}
      leading={<MemberAvatar member={getMember(memberId)} />}
      trailing={
        shareMinor !== undefined && (
          <Amount amountMinor={shareMinor} currency={space.currency} align="end" />
        )
      }
    />
  );
}
