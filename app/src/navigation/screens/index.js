import { CreateProfileScreen } from '../../screens/CreateProfileScreen';
import { HomeScreen } from '../../screens/HomeScreen';
import { SignInScreen } from '../../screens/SignInScreen';
import { VerifyCodeScreen } from '../../screens/VerifyCodeScreen';
import { WelcomeScreen } from '../../screens/WelcomeScreen';
import { COMMUNITY_SCREENS } from './communityScreens';
import { CORE_SCREENS } from './coreScreens';
import { DESIGN_SCREENS } from './designScreens';
import { LEAD_SCREENS } from './leadScreens';
import { LEDGER_SCREENS } from './ledgerScreens';
import { NOTIFY_SCREENS } from './notifyScreens';
import { OVERVIEW_SCREENS } from './overviewScreens';
import { RENT_SCREENS } from './rentScreens';
import { TRANSFER_SCREENS } from './transferScreens';

// The first screen of each set is its initial route.

export const SIGNED_OUT_SCREENS = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  VerifyCode: VerifyCodeScreen,
};

export const FIRST_PROFILE_SCREENS = { CreateProfile: CreateProfileScreen };

export const SIGNED_IN_SCREENS = {
  Home: HomeScreen,
  ...COMMUNITY_SCREENS,
  ...CORE_SCREENS,
  ...DESIGN_SCREENS,
  ...LEAD_SCREENS,
  ...LEDGER_SCREENS,
  ...NOTIFY_SCREENS,
  ...OVERVIEW_SCREENS,
  ...RENT_SCREENS,
  ...TRANSFER_SCREENS,
};
