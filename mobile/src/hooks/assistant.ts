import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { callApi } from '../api/client';
import type { AssistantResponse, ServiceField } from '../api/schema';
import { LIMITS } from '../forms/limits';
import { type AnswerIndexes, buildDescription, joinSentences } from '../services/assistantDescription';
import { usePreferencesStore } from '../stores/preferences';
import { useDebouncedValue } from './useDebouncedValue';

const ASSISTANT_TIMEOUT_MS = 8000;
const HAZARD_DEBOUNCE_MS = 700;

function fetchSuggestion(text: string): Promise<AssistantResponse> {
  const body = { text, locale: usePreferencesStore.getState().language };
  return callApi((api) => api.POST('/assistant', { body }), ASSISTANT_TIMEOUT_MS);
}

/** Whether `description` mentions a hazard. False while that is unknown. */
export function useIsHazard(description: string): boolean {
  const debouncedText = useDebouncedValue(description.trim(), HAZARD_DEBOUNCE_MS);
  const text = Array.from(debouncedText).slice(0, LIMITS.assistantTextLength).join('');
  const { data } = useQuery({
    queryKey: ['hazard', text],
    queryFn: async () => (await fetchSuggestion(text)).isHazard,
    enabled: text !== '',
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return text !== '' && data === true;
}

export type Conversation = ReturnType<typeof useConversation>;

/** The server keeps no state, so each call carries the description so far and the new message. */
export function useConversation() {
  const [messages, setMessages] = useState<string[]>([]);
  const [answerIndexes, setAnswerIndexes] = useState<AnswerIndexes>({});
  const [chosenField, setChosenField] = useState<ServiceField | null>(null);
  const [isHazard, setIsHazard] = useState(false);
  const mutation = useMutation({ mutationFn: fetchSuggestion, meta: { showsOwnError: true } });
  const { data: suggestion, variables: sentText = '' } = mutation;
  const field = chosenField ?? suggestion?.field ?? null;
  const description = suggestion ? buildDescription(suggestion, field, answerIndexes) : sentText;

  const requestSuggestion = (text: string) => {
    setAnswerIndexes({});
    mutation.mutate(text, { onSuccess: (response) => setIsHazard(response.isHazard) });
  };
  return {
    messages,
    status: mutation.status,
    suggestion,
    field,
    description,
    answerIndexes,
    /** Keeps its value while a later call is pending or has failed. */
    isHazard,
    chooseField: setChosenField,
    sendMessage(message: string) {
      setMessages([...messages, message]);
      requestSuggestion(joinSentences(description, message));
    },
    retry: () => requestSuggestion(sentText),
    /** Selecting the selected answer clears it. */
    toggleAnswer(questionIndex: number, answerIndex: number) {
      const isSelected = answerIndexes[questionIndex] === answerIndex;
      setAnswerIndexes({ ...answerIndexes, [questionIndex]: isSelected ? undefined : answerIndex });
    },
    reset() {
      setMessages([]);
      setChosenField(null);
      setIsHazard(false);
      mutation.reset();
    },
  };
}
