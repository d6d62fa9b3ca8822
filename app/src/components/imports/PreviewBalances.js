import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { useBalancesQuery } from '../../queries/balances';
import { findNetMinor } from '../../utils/balances';
import { Amount, Badge, ListRow, RowGroup, SectionHeader, Text } from '../ui';
import { PersonAvatar } from './PersonAvatar';

/** The file's total matches the resulting net, or else what the import adds to the current net. */
function differsFromFile({ netMinor, currentNetMinor, fileTotalMinor }) {
  return ![null, netMinor, netMinor - currentNetMinor].includes(fileTotalMinor);
}

function FileComparison({ person, currency }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { netMinor, fileTotalMinor } = person;
  const total = formatMoney(fileTotalMinor, currency, { isSigned: true });
  const difference = formatMoney(Math.abs(netMinor - fileTotalMinor), currency);

  return (
    <View style={styles.comparison}>
      <Text variant="caption" color="textSecondary">
        {t('import.preview.fileTotal', { amount: total })}
      </Text>
      {differsFromFile(person) ? (
        <Badge tone="warning" label={t('import.preview.difference', { amount: difference })} />
      ) : (
        <Badge tone="success" icon="check" label={t('import.preview.matchesFile')} />
      )}
    </View>
  );
}

/** Each person's net after the import, beside the total that the file states for them. */
export function PreviewBalances({ people: previewPeople }) {
  const { t } = useTranslation();
  const { space, getMemberLabel } = useCurrentSpace();
  const { id: spaceId, currency } = space;
  const balances = useBalancesQuery(spaceId).data ?? [];
  const people = previewPeople.map((person) => ({
    ...person,
    currentNetMinor: findNetMinor(balances, person.memberId),
  }));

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
