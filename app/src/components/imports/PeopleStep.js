import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { PickerSheet } from '../../modals/PickerSheet';
import { Banner, IconTile, ListRow, SelectField, Text, TextField } from '../ui';
import { ImportStep, PersonAvatar, UploadButton } from './stepParts';
import { findMappedName } from './useImportFlow';

function MemberPicker({ flow, name, onClose }) {
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  const selectedId = flow.memberMapping[name];
  const { missingMemberIds, people } = flow.summary;
  const wasImported = (id) =>
    missingMemberIds.includes(id) || people.some(({ memberId }) => memberId === id);
  const members = currentSpace.members.filter(({ id, leftAt }) => !leftAt || wasImported(id));

  const memberOptions = members.map(({ id }) => {
    const mappedName = id !== selectedId && findMappedName(flow.memberMapping, id);
    const missingLabel = missingMemberIds.includes(id)
      ? t('import.people.missingLabel')
      : undefined;
    return {
      value: id,
      label: currentSpace.getMemberLabel(id),
      description: mappedName ? t('import.people.matchedTo', { name: mappedName }) : missingLabel,
      leading: <PersonAvatar memberId={id} />,
    };
  });
  const guestOption = {
    value: null,
    label: t('import.people.newGuest'),
    description: t('import.people.newGuestDescription'),
    leading: <PersonAvatar memberId={null} />,
  };

  return (
    <PickerSheet
      isOpen
      onClose={onClose}
      title={t('import.people.pickerTitle', { name })}
      options={[guestOption, ...memberOptions]}
      value={selectedId}
      onSelect={(memberId) => flow.matchPerson(name, memberId)}
    />
  );
}

function MissingPeople({ memberIds }) {
  const { t } = useTranslation();
  const { getMemberName } = useCurrentSpace();
  if (memberIds.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="account-question-outline"
      title={t('import.people.missingTitle', { names: memberIds.map(getMemberName).join(', ') })}
      message={t('import.people.missingMessage')}
    />
  );
}

function ExchangeRates({ flow }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const { otherCurrencies } = flow.summary;
  if (otherCurrencies.length === 0) return null;

  function renderField({ currency, rowCount }) {
    const errorCode = flow.rateErrorCodes[currency];
    return (
      <TextField
        key={currency}
        label={t('import.rates.label', { currency, spaceCurrency: space.currency })}
        hint={t('import.rates.hint', { count: rowCount })}
        error={errorCode && t(`errors.${errorCode}`)}
        prefix={`1 ${currency} =`}
        suffix={space.currency}
        isNumeric
        inputMode="decimal"
        editable={!flow.previewMutation.isPending}
        value={flow.rateTexts[currency] ?? ''}
        onChangeText={(text) => flow.changeRate(currency, text)}
      />
    );
  }

  return (
    <>
      <Text role="heading" variant="heading">
        {t('import.rates.title')}
      </Text>
      {otherCurrencies.map(renderField)}
    </>
  );
}

export function PeopleStep({ flow }) {
  const { t } = useTranslation();
  const { getMemberLabel } = useCurrentSpace();
  const [editedName, setEditedName] = useState(null);
  const { people } = flow.summary;

  function renderPerson({ name }) {
    const memberId = flow.memberMapping[name];
    return (
      <SelectField
        key={name}
        label={name}
        value={memberId ? getMemberLabel(memberId) : t('import.people.newGuest')}
        leading={<PersonAvatar memberId={memberId} size={32} />}
        isDisabled={flow.previewMutation.isPending}
        onPress={() => setEditedName(name)}
      />
    );
  }

  return (
    <ImportStep
      stepNumber={2}
      isForm
      footer={
        <UploadButton
          mutation={flow.previewMutation}
          processingLabel={t('import.progress.reading')}
          label={t('import.people.preview')}
          onPress={() => flow.previewImport()}
        />
      }
    >
      <ListRow
        title={flow.file.name}
        subtitle={t('import.people.count', { count: people.length })}
        leading={<IconTile icon="file-table-outline" tone="teal" />}
        style={styles.file}
      />
      <ExchangeRates flow={flow} />
      <View style={styles.intro}>
        <Text role="heading" variant="heading">
          {t('import.people.title')}
        </Text>
        <Text color="textSecondary">{t('import.people.message')}</Text>
      </View>
      <MissingPeople memberIds={flow.summary.missingMemberIds} />
      {people.map(renderPerson)}
      {editedName !== null && (
        <MemberPicker flow={flow} name={editedName} onClose={() => setEditedName(null)} />
      )}
    </ImportStep>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs },
  file: { paddingVertical: 0 },
});
