import { MAX_EXPENSE_PHOTO_COUNT } from '@hanjip/domain/schemas/expenseSchemas';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Sheet } from '../../modals/Sheet';
import { showErrorMessage } from '../../services/feedback';
import { PhotoStrip, useExpensePhotos } from '../photos/ExpensePhotoStrip';
import { PhotoPicker } from '../photos/PhotoPicker';
import { IconButton } from '../ui';
import { useCloseSheet, useFormValue } from '../ui/form';

/** Returns the photos that `expense` will have once `form` is saved. */
function useFormPhotos(form, expense) {
  const addedPhotos = useFormValue(form, 'addedPhotos');
  const removedPhotoIds = useFormValue(form, 'removedPhotoIds');
  // While the form closes after a save, the outbox already lists the added photos.
  const excludedIds = [...removedPhotoIds, ...addedPhotos.map(({ id }) => id)];
  const keptPhotos = useExpensePhotos(expense).filter(({ id }) => !excludedIds.includes(id));
  return [...keptPhotos, ...addedPhotos];
}

/** Returns the form's values that change when `photos` are picked. */
export function addExpensePhotos({ addedPhotos }, photos) {
  return { addedPhotos: [...addedPhotos, ...photos.map(({ uri }) => ({ id: randomUUID(), uri }))] };
}

function AddPhotosSheet({ pickPhotos, selectionLimit, onClose }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet(onClose);

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('expenseForm.addPhoto')}
      subtitle={t('expenseForm.photosHint')}
    >
      <PhotoPicker pickPhotos={pickPhotos} selectionLimit={selectionLimit} onPick={closeSheet} />
    </Sheet>
  );
}

export function AddPhotoButton({ form, expense, pickPhotos }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const freeCount = MAX_EXPENSE_PHOTO_COUNT - useFormPhotos(form, expense).length;

  function openSheet() {
    if (freeCount > 0) setIsSheetOpen(true);
    else showErrorMessage(t('errors.expense_photo_limit_reached'));
  }

  return (
    <>
      <IconButton
        icon="camera-outline"
        variant="plain"
        label={t('expenseForm.addPhoto')}
        onPress={openSheet}
        style={styles.addButton}
      />
      {isSheetOpen && (
        <AddPhotosSheet
          pickPhotos={pickPhotos}
          selectionLimit={freeCount}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** The photos of `expense` and those added in `form`, each of which can be removed. */
export function ExpensePhotosField({ form, expense }) {
  const photos = useFormPhotos(form, expense);

  function removePhoto(photoId) {
    const { addedPhotos, removedPhotoIds } = form.state.values;
    if (addedPhotos.some(({ id }) => id === photoId)) {
      form.setFieldValue(
        'addedPhotos',
        addedPhotos.filter(({ id }) => id !== photoId),
      );
    } else {
      form.setFieldValue('removedPhotoIds', [...removedPhotoIds, photoId]);
    }
  }

  return photos.length > 0 && <PhotoStrip photos={photos} onRemove={removePhoto} />;
}

const styles = StyleSheet.create({
  addButton: { marginEnd: -11 },
});
