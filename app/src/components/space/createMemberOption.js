import { MemberAvatar } from './MemberAvatar';

/** Returns `member` as an option of a FormPickerField. */
export function createMemberOption(household, member) {
  return {
    value: member.id,
    label: household.getMemberLabel(member.id),
    leading: <MemberAvatar member={member} size={28} />,
  };
}
