import { CreateGroupScreen } from '../../screens/CreateGroupScreen';
import { CreatePropertyScreen } from '../../screens/CreatePropertyScreen';
import { EditSpaceScreen } from '../../screens/EditSpaceScreen';
import { JoinScreen } from '../../screens/JoinScreen';
import { MembersScreen } from '../../screens/MembersScreen';
import { PersonalInviteScreen } from '../../screens/PersonalInviteScreen';
import { RentAccountScreen } from '../../screens/RentAccountScreen';
import { SpaceSettingsScreen } from '../../screens/SpaceSettingsScreen';

export const CORE_SCREENS = {
  CreateProperty: CreatePropertyScreen,
  CreateGroup: CreateGroupScreen,
  Join: JoinScreen,
  Members: MembersScreen,
  PersonalInvite: PersonalInviteScreen,
  SpaceSettings: SpaceSettingsScreen,
  EditSpace: EditSpaceScreen,
  RentAccount: RentAccountScreen,
};
