import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { Amount, Badge, ListRow, RowGroup, SectionHeader, Text } from '../ui';
import { PersonAvatar } from './stepParts';

function differsFromFile({ importedNetMinor, fileTotalMinor }) {
  return fileTotalMinor !== null && fileTotalMinor !== importedNetMinor;
}

function FileComparison({ person, currency }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { importedNetMinor, fileTotalMinor, matchesFile } = person;
  const total = formatMoney(fileTotalMinor, currency, { isSigned: true });
  const difference = formatMoney(Math.abs(importedNetMinor - fileTotalMinor), currency);

  return (
    <View style={styles.comparison}>
      <Text variant="caption" color="textSecondary">
        {t('import.preview.fileTotal', { amount: total })}
      </Text>
      {differsFromFile(person) && (
        <Badge tone="warning" label={t('import.preview.difference', { amount: difference })} />
      )}
      {matchesFile && <Badge tone="success" icon="check" label={t('import.preview.matchesFile')} />}
    </View>
  );
}

/** Each person's net after the import, beside the total that the file states for them. */
export function PreviewBalances({ people }) {
  const { t } = useTranslation();
  const { space, getMemberLabel } = useCurrentSpace();
  const { currency } = space;

  return (
    <>
      <SectionHeader title={t('import.preview.balances')} />
      <RowGroup>
        {people.map((person) => (
          <View key={person.name}>
            <ListRow
              title={person.memberId ? getMemberLabel(person.memberId) : person.name}
              leading={<PersonAvatar memberId={person.memberId} size={32} />}
              trailing={
                <Amount
                  amountMinor={person.netMinor}
                  currency={currency}
                  isSigned
                  isColoredBySign
                />
              }
            />
            {person.fileTotalMinor !== null && (
              <FileComparison person={person} currency={currency} />
            )}
          </View>
        ))}
      </RowGroup>
      {people.some(differsFromFile) && (
        <Text variant="caption" color="textSecondary">
          {t('import.preview.differenceMessage')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  comparison: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: -spacing.xs,
    paddingBottom: spacing.md,
  },
});
