import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../config/theme';
import { useAdapters } from '../../hooks/useAdapters';
import { useFormatters } from '../../hooks/useFormatters';
import { useOperatorQuery } from '../../queries/operator';
import { openExternalLink } from '../../services/externalLinks';
import { Icon, IconTile, ListRow, RowGroup, SectionHeader, Text, Touchable } from '../ui';

const LEGAL_PAGES = [
  { path: '/terms', labelKey: 'about.terms', icon: 'file-document-outline' },
  { path: '/privacy', labelKey: 'about.privacy', icon: 'shield-lock-outline' },
];

/** Returns the function that opens a page of the server in the browser, in the app's language. */
function useOpenPage() {
  const { apiUrl } = useAdapters();
  const { i18n } = useTranslation();
  return (path, fragment = '') =>
    openExternalLink(`${apiUrl}${path}?lang=${i18n.language}${fragment}`);
}

function LinkRow({ icon, ...rowProps }) {
  return (
    <ListRow
      role="link"
      leading={<IconTile icon={icon} tone="neutral" />}
      trailing={<Icon name="open-in-new" size={18} color="textSecondary" />}
      {...rowProps}
    />
  );
}

/** Until the operator's address has loaded, it opens the page that also has the address. */
function ContactRow() {
  const { t } = useTranslation();
  const { isolateLeftToRight } = useFormatters();
  const { appVersion } = useAdapters();
  const openPage = useOpenPage();
  const email = useOperatorQuery().data?.email;
  const subject = encodeURIComponent(`Hanjip ${appVersion}`);

  return (
    <LinkRow
      icon="lifebuoy"
      title={t('about.contact')}
      subtitle={email && isolateLeftToRight(email)}
      onPress={() =>
        email
          ? openExternalLink(`mailto:${email}?subject=${subject}`, email)
          : openPage('/privacy', '#contact')
      }
    />
  );
}

export function AboutSection() {
  const { t } = useTranslation();
  const { appVersion } = useAdapters();
  const openPage = useOpenPage();
  return (
    <>
      <SectionHeader title={t('about.title')} />
      <RowGroup>
        <ContactRow />
        {LEGAL_PAGES.map(({ path, labelKey, icon }) => (
          <LinkRow key={path} icon={icon} title={t(labelKey)} onPress={() => openPage(path)} />
        ))}
      </RowGroup>
      <Text variant="caption" color="textSecondary" align="center">
        {t('about.version', { appVersion })}
      </Text>
    </>
  );
}

export function LegalLinks(textProps) {
  const { t } = useTranslation();
  const openPage = useOpenPage();
  return (
    <View style={styles.links}>
      {LEGAL_PAGES.map(({ path, labelKey }) => (
        <Touchable key={path} role="link" onPress={() => openPage(path)} style={styles.link}>
          <Text variant="caption" color="primaryDark" {...textProps} style={styles.linkLabel}>
            {t(labelKey)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.sm },
  linkLabel: { textDecorationLine: 'underline' },
});
