import { JoinScreen } from '../../screens/JoinScreen';
import { MembersScreen } from '../../screens/MembersScreen';
import { PersonalInviteScreen } from '../../screens/PersonalInviteScreen';
import { RentAccountScreen } from '../../screens/RentAccountScreen';

export const CORE_SCREENS = {
  Join: JoinScreen,
  Members: MembersScreen,
  PersonalInvite: PersonalInviteScreen,
  RentAccount: RentAccountScreen,
};
