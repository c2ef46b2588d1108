import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { buildRequestBody, getRejectedFields, type RequestValues } from '../forms/requestSchema';
import { enqueueRequest } from '../services/queue';
import { showErrorToast } from '../services/toasts';
import type { RequestForm } from './useRequestForm';

interface SendRequestOptions {
  form: RequestForm;
  /** The failed queue item that this request replaces. */
  queueItemId?: string;
  onSend(): void;
  /** Called if the request is neither sent nor queued, even if the screen has closed. */
  onRejected(): void;
}

export function useSendRequest({ form, queueItemId, onSend, onRejected }: SendRequestOptions) {
  const { t } = useTranslation();

  const showRejection = (error: unknown) => {
    const rejectedFields = getRejectedFields(error);
    if (rejectedFields.length === 0) showErrorToast(error);
    if (rejectedFields.includes('photos')) {
      // The server deletes an upload that stays unattached for a week. Without a path it is uploaded again.
      const localPhotos = form.getValues('photos').flatMap(({ id, uri }) => (uri ? [{ id, uri }] : []));
      form.setValue('photos', localPhotos);
    }
    for (const name of rejectedFields) {
      form.setError(name, { message: t(`compose.errors.${name}`) }, { shouldFocus: true });
    }
  };

  return useMutation({
    mutationFn: (values: RequestValues) =>
      enqueueRequest(buildRequestBody(queueItemId ?? randomUUID(), values), values.photos),
    onMutate: onSend,
    onError: (error) => {
      showRejection(error);
      onRejected();
    },
    meta: { showsOwnError: true },
  });
}
