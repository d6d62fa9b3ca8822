import { MemberAvatar } from './MemberAvatar';

/** Returns `member` as an option of a FormPickerField. */
export function createMemberOption(currentSpace, member) {
  return {
    value: member.id,
    label: currentSpace.getMemberLabel(member.id),
    leading: <MemberAvatar member={member} size={28} />,
  };
}
