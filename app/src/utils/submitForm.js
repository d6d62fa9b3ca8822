import { ApiError } from '../services/apiErrors';
import { showError } from '../services/feedback';

/** Submits once at a time. After a failure the form stays open with what was typed. */
export async function submitForm(form) {
  if (form.state.isSubmitting) return;
  try {
    await form.handleSubmit();
  } catch (error) {
    // useApiMutation has already reported an ApiError.
    if (!(error instanceof ApiError)) showError(error);
  }
}
