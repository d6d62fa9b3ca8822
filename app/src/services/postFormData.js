import { apiClient } from './apiClient';
import { toApiError } from './apiErrors';

/**
 * The request timeout restarts on every progress event, so that a slow upload can finish while a
 * stalled one fails like any other request. `signal` aborts it.
 */
export async function postFormData(path, formData, { onProgress, signal }) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);
  const startTimer = () => setTimeout(abortRequest, apiClient.defaults.timeout);
  let timer = startTimer();
  try {
    return await apiClient.post(path, formData, {
      timeout: 0,
      signal: controller.signal,
      onUploadProgress({ progress = 0 }) {
        clearTimeout(timer);
        timer = startTimer();
        onProgress?.(progress);
      },
    });
  } catch (error) {
    throw controller.signal.aborted ? toApiError({ message: 'The upload stalled.' }) : error;
  } finally {
    signal?.removeEventListener('abort', abortRequest);
    clearTimeout(timer);
  }
}
