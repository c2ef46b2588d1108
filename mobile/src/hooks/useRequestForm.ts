import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { UserResponse } from '../api/schema';
import {
  applyPrefill,
  buildEmptyDraft,
  hasContent,
  findReplacedText,
  type RequestDraft,
} from '../forms/requestDraft';
import { requestSchema, type RequestValues } from '../forms/requestSchema';
import type { RequestPrefill } from '../navigation/routes';
import { deletePhotoFiles } from '../services/photos';
import { getQueueItem } from '../services/queue';
import { getDraft, setDraft } from '../stores/drafts';

export type RequestForm = UseFormReturn<RequestDraft, unknown, RequestValues>;
export type RequestControl = RequestForm['control'];

/** `replaced` holds the values whose text a prefill replaced, so that the user can restore them. */
export type DraftStatus =
  { kind: 'new' | 'restored' } | { kind: 'replaced'; previous: RequestDraft; text: string };

interface RequestFormOptions {
  user: UserResponse;
  prefill?: RequestPrefill;
  /** Editing a queued request leaves the stored draft unchanged. */
  queueItemId?: string;
}

function getReplacedStatus(previous: RequestDraft, next: RequestDraft): DraftStatus | undefined {
  const text = findReplacedText(previous, next);
  return text ? { kind: 'replaced', previous, text } : undefined;
}

function buildInitialState({ user, prefill, queueItemId }: RequestFormOptions): [RequestDraft, DraftStatus] {
  const item = queueItemId ? getQueueItem(queueItemId) : undefined;
  if (item?.kind === 'request') {
    return [
      { ...applyPrefill(buildEmptyDraft(user.areaId), item.body), photos: item.photos },
      { kind: 'new' },
    ];
  }
  const storedDraft = getDraft(user.id);
  const draft = storedDraft ?? buildEmptyDraft(user.areaId);
  // With a prefill, the screen that opened the form decides between a direct and an open request.
  const values = prefill ? applyPrefill({ ...draft, targetProviderId: null }, prefill) : draft;
  return [values, getReplacedStatus(draft, values) ?? { kind: storedDraft ? 'restored' : 'new' }];
}

/** The New Request form, which is stored as the user's draft at every change. */
export function useRequestForm(options: RequestFormOptions) {
  const { user, prefill, queueItemId } = options;
  const [[defaultValues, initialStatus]] = useState(() => buildInitialState(options));
  const [draftStatus, setDraftStatus] = useState(initialStatus);
  const form: RequestForm = useForm({ resolver: zodResolver(requestSchema), defaultValues });
  const isTracking = useRef(!queueItemId);

  const storeDraft = (values: RequestDraft) => {
    if (isTracking.current) setDraft(user.id, hasContent(values) ? values : undefined);
  };
  const replaceValues = (values: RequestDraft, status: DraftStatus) => {
    form.reset(values);
    storeDraft(values);
    setDraftStatus(status);
  };

  const handleChange = useEffectEvent(() => storeDraft(form.getValues()));
  // A description from the assistant is the user's own text, so it is stored before any edit.
  const hasUnstoredText = Boolean(prefill?.description) && initialStatus.kind !== 'replaced';
  useEffect(() => {
    if (hasUnstoredText) handleChange();
    return form.subscribe({ formState: { values: true }, callback: () => handleChange() });
  }, [form, hasUnstoredText]);

  // The assistant returns to an open form with a new prefill.
  const appliedPrefill = useRef(prefill);
  const handlePrefill = useEffectEvent((nextPrefill: RequestPrefill) => {
    const previous = form.getValues();
    const values = applyPrefill(previous, nextPrefill);
    replaceValues(values, getReplacedStatus(previous, values) ?? { kind: 'new' });
  });
  useEffect(() => {
    if (prefill && prefill !== appliedPrefill.current) handlePrefill(prefill);
    appliedPrefill.current = prefill;
  }, [prefill]);

  return {
    form,
    draftStatus,
    restoreText({ field, description, addressText, areaId, pin }: RequestDraft) {
      replaceValues({ ...form.getValues(), field, description, addressText, areaId, pin }, { kind: 'new' });
    },
    discardDraft() {
      void deletePhotoFiles(form.getValues('photos'));
      replaceValues(applyPrefill(buildEmptyDraft(user.areaId), prefill ?? {}), { kind: 'new' });
    },
    /** Deletes the draft as the queue takes the request, so that a killed app never holds both. */
    stopDraft() {
      if (isTracking.current) setDraft(user.id, undefined);
      isTracking.current = false;
    },
    resumeDraft() {
      isTracking.current = !queueItemId;
      storeDraft(form.getValues());
    },
  };
}
