import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { PickerSheet } from '../../modals/PickerSheet';
import { Card, Divider, IconTile, ListRow, SelectField, Text } from '../ui';
import { ImportStep } from './ImportStep';
import { findMappedName } from './memberMapping';
import { PersonAvatar } from './PersonAvatar';
import { UploadButton } from './UploadButton';

function MemberPicker({ flow, name, onClose }) {
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  const selectedId = flow.memberMapping[name];
  const members = currentSpace.members.filter(({ id, leftAt }) => !leftAt || id === selectedId);

  const memberOptions = members.map(({ id }) => {
    const mappedName = id !== selectedId && findMappedName(flow.memberMapping, id);
    return {
      value: id,
      label: currentSpace.getMemberLabel(id),
      description: mappedName ? t('import.people.matchedTo', { name: mappedName }) : undefined,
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
      isScrollable
      footer={
        <UploadButton
          mutation={flow.previewMutation}
          processingLabel={t('import.progress.reading')}
          label={t('import.people.preview')}
          onPress={flow.previewImport}
        />
      }
    >
      <View style={styles.intro}>
        <Text role="heading" variant="title">
          {t('import.people.title')}
        </Text>
        <Text color="textSecondary">{t('import.people.message')}</Text>
      </View>
      <Card>
        <ListRow
          title={flow.file.name}
          subtitle={t('import.people.count', { count: people.length })}
          leading={<IconTile icon="file-table-outline" tone="teal" />}
          style={styles.file}
        />
        <Divider />
        {people.map(renderPerson)}
      </Card>
      {editedName !== null && (
        <MemberPicker flow={flow} name={editedName} onClose={() => setEditedName(null)} />
      )}
    </ImportStep>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, paddingBottom: spacing.xs },
  file: { paddingVertical: 0 },
});
