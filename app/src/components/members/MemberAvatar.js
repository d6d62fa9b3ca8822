import { Avatar } from '../ui';

/** Colours by member order, so that the members of one space differ and keep their colour. */
export function MemberAvatar({ member, size }) {
  return <Avatar name={member?.name ?? null} colorKey={member?.memberOrder} size={size} />;
}
