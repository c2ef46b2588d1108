import type { AssistantResponse, ServiceField } from '../api/schema';
import { SERVICE_FIELDS } from '../api/serviceFields';

/** The index of the selected answer, by the index of its question. */
export type AnswerIndexes = Partial<Record<number, number>>;

const SENTENCE_END = /[.!?؟]$/;

export function joinSentences(text: string, nextSentence: string | undefined): string {
  if (!text || !nextSentence) return text || (nextSentence ?? '');
  return `${text}${SENTENCE_END.test(text) ? '' : '.'} ${nextSentence}`;
}

/** The fields behind the options of the question that accompanies a null field, in the same order. */
export function getCandidateFields({ candidateFields }: AssistantResponse): ServiceField[] {
  return candidateFields.length > 0 ? candidateFields : SERVICE_FIELDS;
}

/** Appends the selected answers. If the server suggested no field, `field` answers its only question. */
export function buildDescription(
  suggestion: AssistantResponse,
  field: ServiceField | null,
  answerIndexes: AnswerIndexes,
): string {
  const indexes: AnswerIndexes =
    suggestion.field === null && field ? { 0: getCandidateFields(suggestion).indexOf(field) } : answerIndexes;
  return suggestion.questions
    .map(({ answers }, questionIndex) => answers[indexes[questionIndex] ?? -1])
    .reduce(joinSentences, suggestion.description);
}
