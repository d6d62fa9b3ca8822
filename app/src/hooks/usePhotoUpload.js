import { useState } from 'react';

import { postFormData } from '../services/postFormData';

function buildFormData({ fields, fieldName, photos }) {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
  photos.forEach((photo) => formData.append(fieldName, photo.formDataPart));
  return formData;
}

/** `uploadPhotos` resolves with the response body. `progress` runs from 0 to 1. */
export function usePhotoUpload() {
  const [progress, setProgress] = useState(0);

  function uploadPhotos({ path, fields, fieldName, photos }) {
    setProgress(0);
    return postFormData(path, buildFormData({ fields, fieldName, photos }), {
      onProgress: setProgress,
    });
  }

  return { uploadPhotos, progress };
}
