import AsyncStorage from '@react-native-async-storage/async-storage';
import { useNavigation, useRoute } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useAdapters } from '../../hooks/useAdapters';
import { useExternalNavigation } from '../../hooks/useExternalNavigation';
import { showErrorMessage, showSuccess } from '../../services/feedback';
import { SESSION_VALUE_PREFIX } from '../../services/session';
import { useRequestForm } from '../ui/form';

// On Android the camera and the library are other apps, and the system can stop this one while
// they are open. A draft of the form is therefore stored for as long as they are.

const STORAGE_KEY = `${SESSION_VALUE_PREFIX}photoFormDraft`;
const DRAFT_LIFETIME_MS = 24 * 60 * 60 * 1000;

async function withStoredDraft(draft, launchPicker) {
  if (Platform.OS !== 'android') return launchPicker();

  // A storage failure must not prevent the photo.
  await Promise.allSettled([AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(draft))]);
  const result = await launchPicker();
  await Promise.allSettled([AsyncStorage.removeItem(STORAGE_KEY)]);
  return result;
}

/** Deletes the draft before its photo is decoded, so that a crash there cannot repeat on each start. */
async function takeStoredDraft() {
  const draft = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
  if (!draft) return null;
  await AsyncStorage.removeItem(STORAGE_KEY);
  return Date.now() - draft.launchedAt < DRAFT_LIFETIME_MS ? draft : null;
}

/** Reopens the form whose camera or library was open when the system stopped the app. */
export function usePhotoFormRecovery() {
  const { photos: photosAdapter } = useAdapters();
  const navigate = useExternalNavigation();

  useEffect(() => {
    async function reopenForm() {
      const draft = await takeStoredDraft();
      if (!draft) return;
      const { route, identity, values, ...launch } = draft;
      const photos = await photosAdapter.recoverPhotos(launch);
      navigate(route.name, { ...route.params, recoveredDraft: { identity, values, photos } });
    }
    reopenForm();
  }, [navigate, photosAdapter]);
}

/**
 * A useRequestForm for a screen that takes photos. Returns `form`, and `pickPhotos` for PhotoPicker.
 * The form's values and the route's params must be serializable as JSON.
 *
 * @param addPhotos `(values, photos)` returns the values that change when `photos` are picked.
 * @param recoveryParams Route params that the screen needs besides its own when it is reopened.
 */
export function usePhotoForm({ addPhotos, recoveryParams, ...formOptions }) {
  const { t } = useTranslation();
  const { photos: photosAdapter } = useAdapters();
  const navigation = useNavigation();
  const route = useRoute();
  const { recoveredDraft, ...params } = route.params;
  // A reopened form keeps its id, because a request with that id may already be stored.
  const [identity] = useState(
    () => recoveredDraft?.identity ?? { id: randomUUID(), currency: formOptions.currency },
  );
  const form = useRequestForm({ ...formOptions, identity });

  // As edits rather than default values, so that closing the form asks before discarding them.
  function setValues(values) {
    for (const [name, value] of Object.entries(values)) form.setFieldValue(name, value);
  }

  const restoreDraft = useEffectEvent(({ values, photos }) => {
    navigation.setParams({ recoveredDraft: undefined });
    setValues(values);
    if (photos.length === 0) {
      showErrorMessage(t('photos.recoveredWithoutPhoto'));
      return;
    }
    setValues(addPhotos(values, photos));
    showSuccess(t('photos.recovered'));
  });

  useEffect(() => {
    if (recoveredDraft) restoreDraft(recoveredDraft);
  }, [recoveredDraft]);

  async function pickPhotos({ source, selectionLimit }) {
    const draft = {
      route: { name: route.name, params: { ...params, ...recoveryParams } },
      identity,
      values: form.state.values,
      source,
      selectionLimit,
      launchedAt: Date.now(),
    };
    const result = await withStoredDraft(draft, () =>
      photosAdapter.pickPhotos({ source, selectionLimit }),
    );
    if (result.photos?.length > 0) setValues(addPhotos(form.state.values, result.photos));
    return result;
  }

  return { form, pickPhotos };
}
