import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { radii, sizes, spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text, TextSlot } from './Text';
import { Touchable } from './Touchable';

function ToastMessage({ icon, iconColor, text1, props, isVisible, hide }) {
  const styles = useStyles();
  useEffect(() => {
    if (isVisible) AccessibilityInfo.announceForAccessibility(text1);
  }, [isVisible, text1]);

  function runAction() {
    hide();
    props.onAction();
  }

  // The library keeps the last toast mounted off screen, where it must not stay focusable.
  return (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <Icon name={icon} color={iconColor} />
      <View style={styles.body}>
        <TextSlot content={text1} variant="labelStrong" color="onDark" />
      </View>
      {props.actionLabel ? (
        <Touchable disabled={!isVisible} onPress={runAction} style={styles.action}>
          <Text variant="bodyStrong" color="primary" align="center">
            {props.actionLabel}
          </Text>
        </Touchable>
      ) : null}
    </View>
  );
}

/** `Toast.show({ props: { actionLabel, onAction } })` adds a button to either type. */
export const TOAST_CONFIG = {
  success: (toast) => <ToastMessage icon="check-circle" iconColor="primary" {...toast} />,
  error: (toast) => <ToastMessage icon="alert-circle" iconColor="negativeBar" {...toast} />,
};

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.screen,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.toast,
    ...shadows.card,
  },
  body: { flex: 1, paddingVertical: spacing.md },
  action: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
}));
