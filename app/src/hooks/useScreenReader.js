import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

function useIsScreenReaderEnabled() {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription?.remove();
  }, []);

  return isEnabled;
}

/** Returns the View props that remove a subtree from VoiceOver and TalkBack while `isHidden`. */
export function useScreenReaderHiddenProps(isHidden) {
  const isExcluded = useIsScreenReaderEnabled() && isHidden;
  return {
    // A flattened view would remount its native children whenever the other two props change.
    collapsable: false,
    accessibilityElementsHidden: isExcluded,
    importantForAccessibility: isExcluded ? 'no-hide-descendants' : 'auto',
  };
}

/** Announces each new `text` on iOS, which ignores the `aria-live` that Android uses for this. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
  }, [text]);
}
