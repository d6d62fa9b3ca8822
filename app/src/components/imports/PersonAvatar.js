import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { MemberAvatar } from '../members/MemberAvatar';
import { IconTile } from '../ui';

/** The avatar of the member whom a person in the file is matched to, or the sign of a new guest. */
export function PersonAvatar({ memberId, size = 40 }) {
  const { getMember } = useCurrentSpace();
  if (memberId) return <MemberAvatar member={getMember(memberId)} size={size} />;
  return (
    <IconTile
      icon="account-plus-outline"
      tone="neutral"
      size={size}
      style={{ borderRadius: size / 2 }}
    />
  );
}
