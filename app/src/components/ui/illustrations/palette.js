import { colors, tones } from '../../../config/theme';

export const palette = {
  outline: colors.primaryDarker,
  green: colors.primaryDark,
  mint: colors.primary,
  paleMint: colors.primarySoft,
  white: colors.surface,
  yellow: tones.warning.border,
  coral: colors.negativeBar,
};
