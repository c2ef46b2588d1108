import { I18nManager } from 'react-native';

const LEFT_TO_RIGHT_MARK = '\u200e';
const RIGHT_TO_LEFT_MARK = '\u200f';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';
const DIRECTION_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const ARABIC_INDIC_ZERO = 0x660;
const PERSIAN_ZERO = 0x6f0;
const LETTER_VARIANTS: Record<string, string> = { ٱ: 'ا', ة: 'ه', ى: 'ي', ی: 'ي', ک: 'ك' };

/** Keeps a phone number or an amount left to right inside an Arabic sentence. */
export function isolateLtr(text: string): string {
  return `${LEFT_TO_RIGHT_ISOLATE}${text}${POP_ISOLATE}`;
}

/** Keeps a user's text, which may be in either language, from reordering the sentence around it. */
export function isolateText(text: string): string {
  return `${FIRST_STRONG_ISOLATE}${text}${POP_ISOLATE}`;
}

export function removeDirectionMarks(text: string): string {
  return text.replace(DIRECTION_MARKS, '');
}

export function normalizeDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - (code >= PERSIAN_ZERO ? PERSIAN_ZERO : ARABIC_INDIC_ZERO));
  });
}

/** Removes differences of case, diacritics, tatweel and Arabic letter variants. */
export function normalizeSearchText(text: string): string {
  return normalizeDigits(removeDirectionMarks(text))
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u064b-\u065f\u0670\u0640]/g, '')
    .replace(/[ٱةىیک]/g, (letter) => LETTER_VARIANTS[letter] ?? letter)
    .trim();
}

/** Counts trimmed code points, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/** Orders the parts in the direction of the interface, whatever the language of each. */
export function joinWithDots(...parts: (string | false | null | undefined)[]): string {
  const text = parts
    .filter((part): part is string => Boolean(part))
    .map(isolateText)
    .join(' · ');
  return text && `${I18nManager.isRTL ? RIGHT_TO_LEFT_MARK : LEFT_TO_RIGHT_MARK}${text}`;
}
