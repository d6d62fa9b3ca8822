import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { LegalLinks } from '../components/account/aboutLinks';
import { LanguageGrid } from '../components/account/profileFields';
import { HasPendingInviteContext } from '../components/invites/useInviteLinks';
import { Banner, Button, Logo, Text, Wordmark } from '../components/ui';
import { radii, spacing } from '../config/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { useIsLargeText, useIsShortWindow } from '../hooks/useWindowSize';
import { pickAccountLanguage } from '../services/language';
import { loadPendingSignIn } from '../services/pendingSignIn';

// The footer does not scroll, and takes its height from the choice of language.
const MAX_FOOTER_FONT_SCALE = 1.2;

export function WelcomeScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  const isCompact = isShortWindow || isLargeText;
  const hasPendingInvite = useContext(HasPendingInviteContext);

  useEffect(() => {
    loadPendingSignIn().then((pendingSignIn) => {
      if (pendingSignIn) navigation.navigate('VerifyCode', pendingSignIn);
    });
  }, [navigation]);

  return (
    <View style={styles.screen}>
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.sideCircle]} />
      <SafeAreaView style={styles.fill}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.intro}>
            <View style={styles.heading}>
              <View style={isCompact ? styles.compactBrand : styles.brand}>
                <Logo size={isCompact ? 44 : 84} />
                <Wordmark size={isCompact ? 36 : 48} />
              </View>
              <Text variant={isCompact ? 'title' : 'headline'}>{t('welcome.headline')}</Text>
            </View>
            {hasPendingInvite ? (
              <Banner
                tone="success"
                icon="email-heart-outline"
                message={t('welcome.pendingInvite')}
              />
            ) : (
              <Text color="textSecondary">{t('welcome.tagline')}</Text>
            )}
          </View>
          <View style={styles.languages}>
            <Text variant="heading">{t('welcome.chooseLanguage')}</Text>
            <LanguageGrid
              label={t('welcome.chooseLanguage')}
              value={i18n.language}
              onChange={pickAccountLanguage}
            />
          </View>
        </ScrollView>
        <View style={styles.footer}>
          <Button
            label={t('welcome.signIn')}
            icon="email-outline"
            onPress={() => navigation.navigate('SignIn')}
          />
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_FOOTER_FONT_SCALE}
            style={styles.hint}
          >
            {isCompact
              ? t('welcome.consent')
              : `${t('welcome.signInHint')}\n${t('welcome.consent')}`}
          </Text>
          <LegalLinks maxFontSizeMultiplier={MAX_FOOTER_FONT_SCALE} />
        </View>
      </SafeAreaView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  fill: { flex: 1 },
  circle: { position: 'absolute', borderRadius: radii.pill, backgroundColor: colors.primarySoft },
  topCircle: { top: -90, end: -100, width: 300, height: 300, opacity: 0.7 },
  sideCircle: { top: '30%', start: -90, width: 170, height: 170, opacity: 0.5 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.lg,
  },
  intro: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  heading: { gap: spacing.md },
  brand: { gap: spacing.xl },
  compactBrand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  languages: { flexGrow: 0.6, gap: spacing.sm },
  footer: { paddingHorizontal: spacing.xxl, paddingTop: spacing.md },
  hint: { marginTop: spacing.sm },
}));
