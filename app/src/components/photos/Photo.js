import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../config/theme';
import { useProfile } from '../../hooks/useProfile';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { apiClient, getAuthorizationHeader } from '../../services/apiClient';
import { Icon, Text, Touchable } from '../ui';
import { PhotoViewer } from './PhotoViewer';

/** The native image cache ignores headers, so cacheKey is what separates the accounts. */
function createRemoteSource(path, profileId) {
  return {
    uri: apiClient.getUri({ url: path }),
    headers: { Authorization: getAuthorizationHeader() },
    cacheKey: `${profileId}:${path}`,
  };
}

function PhotoFrame({ source, label, contentFit, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [aspectRatio, setAspectRatio] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const isLoaded = aspectRatio !== null;

  if (hasFailed) {
    return (
      <Touchable
        aria-label={t('photos.reload', { label })}
        onPress={() => setHasFailed(false)}
        style={[styles.frame, styles.centered, style]}
      >
        <Icon name="image-refresh-outline" color="textSecondary" />
        <Text variant="smallStrong" color="primaryDark" align="center">
          {t('common.retry')}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      <Touchable
        aria-label={label}
        accessibilityHint={t('photos.openHint')}
        onPress={() => setIsViewerOpen(true)}
        style={[styles.frame, style]}
      >
        <Image
          source={source}
          contentFit={contentFit}
          onLoad={(event) => setAspectRatio(event.source.width / event.source.height)}
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
        {!isLoaded && (
          <View style={[StyleSheet.absoluteFill, styles.centered]}>
            <ActivityIndicator color={colors.primaryDark} aria-label={t('common.loading')} />
          </View>
        )}
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer
          source={source}
          aspectRatio={aspectRatio ?? 1}
          label={label}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

/** Shows a picked `photo`, or the stored one at the API `path`. A press opens it full screen. */
export function Photo({ photo, path, label, contentFit = 'cover', style }) {
  const profileId = useProfile()?.id;
  const localUri = photo?.uri;
  const source = useMemo(
    () => (localUri ? { uri: localUri } : createRemoteSource(path, profileId)),
    [localUri, path, profileId],
  );

  return (
    <PhotoFrame
      key={source.cacheKey ?? source.uri}
      source={source}
      label={label}
      contentFit={contentFit}
      style={style}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: radii.md, backgroundColor: colors.surfaceMuted },
  centered: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
}));
