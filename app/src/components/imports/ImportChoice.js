import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Banner, Card, ListRow, RadioIcon } from '../ui';
import { useImportDateFormatter } from './PastImports';

function ChoiceRow({ title, description, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={title}
      subtitle={description}
      isLeadingRequired
      leading={<RadioIcon isSelected={isSelected} />}
      onPress={onPress}
      style={[styles.choice, isSelected && styles.selectedChoice]}
    />
  );
}

/** Asks what becomes of the earlier imports whose rows the file has changed or lacks. */
export function ImportChoice({ flow, hasNewEntries }) {
  const { t } = useTranslation();
  const formatImportDate = useImportDateFormatter();
  const { summary, choice } = flow;
  const { changedImports, missingPermanentRowCount } = summary;
  const canReplace = changedImports.length > 0;
  const addsToPermanentImport = missingPermanentRowCount > 0 && hasNewEntries;
  if (!canReplace && !addsToPermanentImport) return null;

  function selectChoice(nextChoice) {
    if (!flow.importMutation.isPending) flow.previewImport(nextChoice);
  }

  return (
    <>
      {canReplace && (
        <Banner
          tone="warning"
          icon="file-compare"
          title={t('import.choice.title')}
          message={t('import.choice.message')}
        />
      )}
      {addsToPermanentImport && (
        <Banner
          tone="danger"
          icon="alert-outline"
          title={t('import.choice.permanentTitle')}
          message={t('import.choice.permanentMessage')}
        />
      )}
      <Card padding={spacing.sm}>
        <View role="radiogroup">
          {changedImports.map(({ id, createdAt, rowCount, missingRowCount }) => (
            <ChoiceRow
              key={id}
              title={t('import.choice.replaceTitle', { date: formatImportDate(createdAt) })}
              description={t('import.choice.replaceDescription', {
                missingRowCount,
                rowCount,
              })}
              isSelected={choice.replacedImportId === id}
              onPress={() => selectChoice({ replacedImportId: id })}
            />
          ))}
          <ChoiceRow
            title={canReplace ? t('import.choice.keepTitle') : t('import.choice.addTitle')}
            description={
              canReplace ? t('import.choice.keepDescription') : t('import.choice.addDescription')
            }
            isSelected={Boolean(choice.keepsEarlierImports)}
            onPress={() => selectChoice({ keepsEarlierImports: true })}
          />
        </View>
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  choice: { paddingHorizontal: spacing.md, borderRadius: radii.md },
  selectedChoice: { backgroundColor: colors.primarySoft },
}));
