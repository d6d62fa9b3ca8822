import { listOfferedCategories } from '@hanjip/domain/expenseCategories';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { PickerSheet } from '../../modals/PickerSheet';
import { useHomeQuery } from '../../queries/home';
import { SpaceTile } from '../spaces/SpaceAppearance';
import { SelectField } from '../ui';
import { listActiveSpaces } from './HomeView';

/**
 * Returns the expense form's `values` that still apply in `nextSpace`, which excludes the payers and
 * the split. A typed amount keeps its currency, so that it is never read as another.
 */
export function getCarriedValues(values, space, nextSpace) {
  const { amountMinor, title, category, expenseDate, note, isRefund, addedPhotos } = values;
  const currency = values.typedCurrency ?? space.currency;
  const isForeign = amountMinor !== '' && currency !== nextSpace.currency;
  return {
    amountMinor,
    typedCurrency: isForeign ? currency : null,
    rate: null,
    title,
    category: listOfferedCategories(nextSpace).includes(category) ? category : null,
    expenseDate,
    note,
    isRefund,
    addedPhotos,
  };
}

/**
 * Moves the expense `form` that Home opened to another space. That remounts the screen, so the
 * values pass through the route param `carriedValues`.
 */
export function SpaceSwitcher({ form }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { carriedValues } = useRoute().params;
  const { space } = useCurrentSpace();
  const spaces = listActiveSpaces(useHomeQuery().data?.spaces ?? []);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  // As edits rather than default values, so that closing the form still asks before discarding them.
  useEffect(() => {
    for (const [name, value] of Object.entries(carriedValues ?? {}))
      form.setFieldValue(name, value);
  }, [carriedValues, form]);

  function switchSpace(spaceId) {
    if (spaceId === space.id) return;
    const nextSpace = spaces.find(({ id }) => id === spaceId);
    navigation.setParams({
      spaceId,
      carriedValues: getCarriedValues(form.state.values, space, nextSpace),
    });
  }

  if (spaces.length < 2) return null;
  return (
    <>
      <SelectField
        label={t('expenses.chooseSpace')}
        isLabelHidden
        value={space.name}
        leading={<SpaceTile space={space} size={32} />}
        onPress={() => setIsPickerOpen(true)}
      />
      <PickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('expenses.chooseSpace')}
        options={spaces.map((option) => ({
          value: option.id,
          label: option.name,
          leading: <SpaceTile space={option} size={40} />,
        }))}
        value={space.id}
        onSelect={switchSpace}
      />
    </>
  );
}
