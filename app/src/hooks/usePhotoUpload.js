import { useState } from 'react';

import { apiClient } from '../services/apiClient';
import { toApiError } from '../services/apiErrors';

function buildFormData({ fields, fieldName, photos }) {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
  photos.forEach((photo) => formData.append(fieldName, photo.formDataPart));
  return formData;
}

/**
 * The request timeout restarts on every progress event, so that a slow upload can finish while a
 * stalled one fails like any other request.
 */
async function postFormData(path, formData, onProgress) {
  const controller = new AbortController();
  const startTimer = () => setTimeout(() => controller.abort(), apiClient.defaults.timeout);
  let timer = startTimer();
  try {
    return await apiClient.post(path, formData, {
      timeout: 0,
      signal: controller.signal,
      onUploadProgress({ progress = 0 }) {
        clearTimeout(timer);
        timer = startTimer();
        onProgress(progress);
      },
    });
  } catch (error) {
    throw controller.signal.aborted ? toApiError({ message: 'The upload stalled.' }) : error;
  } finally {
    clearTimeout(timer);
  }
}

/** `uploadPhotos` resolves with the response body. `progress` runs from 0 to 1. */
export function usePhotoUpload() {
  const [progress, setProgress] = useState(0);

  function uploadPhotos({ path, fields, fieldName, photos }) {
    setProgress(0);
    return postFormData(path, buildFormData({ fields, fieldName, photos }), setProgress);
  }

  return { uploadPhotos, progress };
}
