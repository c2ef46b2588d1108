import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ApiError } from '../api/errors';
import type { UserResponse, UserUpdate } from '../api/schema';
import { toLocalPhone } from '../format/phone';
import { buildTextSchema } from '../forms/fieldSchemas';
import { LIMITS } from '../forms/limits';
import { showErrorToast } from '../services/toasts';
import { useSessionStore } from '../stores/session';
import { useUpdateUser } from './account';

// The server alone knows the forms of a valid phone number.
const contactSchema = z.object({
  displayName: buildTextSchema(1, LIMITS.nameLength),
  phone: buildTextSchema(1, Infinity).optional(),
});

export type ContactValues = z.infer<typeof contactSchema>;

/** The user's name and, except for a reviewer, phone. `submit` saves them together with `otherValues`. */
export function useContactForm(onSaved: (user: UserResponse) => void) {
  const { t } = useTranslation();
  const user = useSessionStore((state) => state.user);
  const updateUser = useUpdateUser({ showsOwnError: true });
  const phone = user?.role === 'reviewer' ? undefined : toLocalPhone(user?.phone ?? '');
  const form = useForm({
    resolver: zodResolver(contactSchema),
    defaultValues: { displayName: user?.displayName ?? '', phone },
  });

  const showError = (error: unknown) => {
    if (error instanceof ApiError && 'phone' in error.fieldErrors) {
      form.setError('phone', { message: t('auth.onboarding.invalidPhone') }, { shouldFocus: true });
    } else {
      showErrorToast(error);
    }
  };
  const submit = (otherValues: UserUpdate = {}) =>
    void form.handleSubmit((values) =>
      updateUser.mutate({ ...values, ...otherValues }, { onSuccess: onSaved, onError: showError }),
    )();
  return { form, submit, isSubmitting: updateUser.isPending };
}
