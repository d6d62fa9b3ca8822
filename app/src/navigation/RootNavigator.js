import { createStackNavigator } from '@react-navigation/stack';
import { Fragment } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AccountServices } from '../components/AccountServices';
import { useInviteLinks } from '../hooks/useInviteLinks';
import { useSessionStore } from '../stores/sessionStore';
import { FIRST_PROFILE_SCREENS, SIGNED_IN_SCREENS, SIGNED_OUT_SCREENS } from './screens';

const Stack = createStackNavigator();

// Without an animation the stack also turns off the iOS back swipe, unless it is asked for.
const REDUCED_MOTION_OPTIONS = { animation: 'none', gestureEnabled: Platform.OS === 'ios' };

function selectScreens({ token, profile }) {
  if (!token) return SIGNED_OUT_SCREENS;
  return profile ? SIGNED_IN_SCREENS : FIRST_PROFILE_SCREENS;
}

export function RootNavigator() {
  const screens = useSessionStore(selectScreens);
  const profileId = useSessionStore((state) => state.profile?.id);
  const isSignedIn = screens === SIGNED_IN_SCREENS;
  const isMotionReduced = useReducedMotion();
  useInviteLinks(isSignedIn);

  // The key unmounts an account's screens together with its profile and its query client.
  return (
    <Fragment key={profileId}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          ...(isMotionReduced && REDUCED_MOTION_OPTIONS),
        }}
      >
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      {isSignedIn && <AccountServices />}
    </Fragment>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
