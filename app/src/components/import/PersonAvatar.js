import { MemberAvatar } from '../space/MemberAvatar';
import { IconTile } from '../ui';

/** The avatar of the member whom a person in the file is matched to, or the sign of a new guest. */
export function PersonAvatar({ household, memberId, size = 40 }) {
  if (memberId) return <MemberAvatar member={household.getMember(memberId)} size={size} />;
  return (
    <IconTile
      icon="account-plus-outline"
      tone="neutral"
      size={size}
      style={{ borderRadius: size / 2 }}
    />
  );
}
