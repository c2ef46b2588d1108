import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../api/errors';
import type { ProviderAccount, UserResponse } from '../api/schema';
import {
  APPLICATION_STEPS,
  applicationSchema,
  buildApplicationValues,
  findInvalidStepIndex,
  REVIEW_STEP_INDEX,
} from '../forms/providerForm';
import { showErrorToast } from '../services/toasts';
import { saveApplicationDraft, useApplicationDraft } from '../stores/applicationDraft';
import { useSubmitApplication } from './application';

const PHOTO_FIELD_NAMES = ['portfolio', 'identityPhoto'] as const;

/** The application's values and current step. Every change is saved as a draft. */
export function useApplicationForm(
  user: UserResponse,
  provider: ProviderAccount | undefined,
  onSubmitted: () => void,
) {
  const { t } = useTranslation();
  const submitApplication = useSubmitApplication();
  const draft = useApplicationDraft(user.id);
  const completedStepCount = draft?.completedStepCount ?? (provider ? REVIEW_STEP_INDEX : 0);
  const [stepIndex, setStepIndex] = useState(completedStepCount);
  const form = useForm({
    resolver: zodResolver(applicationSchema),
    mode: 'onChange',
    defaultValues: draft?.values ?? buildApplicationValues(user, provider),
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => saveApplicationDraft({ userId: user.id, completedStepCount, values }),
      }),
    [form, user.id, completedStepCount],
  );

  /** Validates the current step, then opens the first step that is not completed. */
  const completeStep = async () => {
    if (!(await form.trigger(APPLICATION_STEPS[stepIndex]?.fieldNames, { shouldFocus: true }))) return;
    const count = Math.max(completedStepCount, stepIndex + 1);
    saveApplicationDraft({ userId: user.id, completedStepCount: count, values: form.getValues() });
    setStepIndex(count === REVIEW_STEP_INDEX ? count : stepIndex + 1);
  };

  // The server deletes an upload that stays unattached for a week. Without its path, it is uploaded again.
  const handleFailure = (error: unknown) => {
    const fieldErrors = error instanceof ApiError ? error.fieldErrors : {};
    const photoFieldName = PHOTO_FIELD_NAMES.find((name) => name in fieldErrors);
    setStepIndex(findInvalidStepIndex(fieldErrors));
    if (!photoFieldName) return showErrorToast(error);
    const photos = form
      .getValues(photoFieldName)
      .map((photo) => (photo.uri ? { id: photo.id, uri: photo.uri } : photo));
    form.setValue(photoFieldName, photos);
    form.setError(photoFieldName, { message: t('application.review.expiredPhotos') });
  };
  const submit = form.handleSubmit(
    (values) => submitApplication.mutate(values, { onSuccess: onSubmitted, onError: handleFailure }),
    (errors) => setStepIndex(findInvalidStepIndex(errors)),
  );

  return { form, stepIndex, setStepIndex, completeStep, submit, isSubmitting: submitApplication.isPending };
}
