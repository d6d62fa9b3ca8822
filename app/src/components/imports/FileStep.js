import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles } from '../../hooks/useTheme';
import { getErrorMessage } from '../../services/apiErrors';
import { Banner, Card, EmptyState, Text } from '../ui';
import { PastImports } from './PastImports';
import { ImportStep, UploadButton } from './stepParts';

const NUMBER_BADGE_SIZE = 28;

function Instructions() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const instructions = [
    t('import.intro.openGroup'),
    t('import.intro.export'),
    t('import.intro.choose'),
  ];

  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('import.intro.howTo')}
      </Text>
      {instructions.map((instruction, index) => (
        <View key={instruction} style={styles.instruction}>
          <View style={styles.number}>
            <Text variant="labelStrong" color="primaryDark" align="center">
              {formatNumber(index + 1)}
            </Text>
          </View>
          <Text style={styles.instructionText}>{instruction}</Text>
        </View>
      ))}
    </Card>
  );
}

export function FileStep({ flow }) {
  const { t } = useTranslation();
  const { fileError } = flow;

  return (
    <ImportStep
      // A new scroll view starts at the top, where the error is.
      key={fileError?.code}
      stepNumber={1}
      isScrollable
      footer={
        <UploadButton
          mutation={flow.previewMutation}
          processingLabel={t('import.progress.reading')}
          label={fileError ? t('import.intro.chooseAnotherFile') : t('import.intro.chooseFile')}
          icon="file-document-outline"
          onPress={flow.chooseFile}
        />
      }
    >
      {fileError ? (
        <View role="alert" accessible>
          <EmptyState
            illustration="error"
            title={t('import.intro.failedTitle')}
            message={getErrorMessage(fileError)}
            isCompact
          />
        </View>
      ) : (
        <EmptyState
          illustration="expenses"
          title={t('import.intro.title')}
          message={t('import.intro.message')}
          isCompact
        />
      )}
      <PastImports />
      <Instructions />
      <Banner icon="sync" message={t('import.intro.repeat')} />
    </ImportStep>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  instruction: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  number: {
    minWidth: NUMBER_BADGE_SIZE,
    minHeight: NUMBER_BADGE_SIZE,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
  instructionText: { flex: 1, paddingTop: 2 },
}));
