import { t } from 'i18next';

/** The server sends null as the name of a deleted user. */
export function formatName(displayName: string | null): string {
  return displayName ?? t('common.deletedUser');
}

/** Compound Arabic names such as عبد الله and أبو أحمد keep their second word. */
export function getFirstName(displayName: string): string {
  return /^(?:(?:عبد|[أا]بو|[أا]م|Abu|Abd|Um)\s+)?\S+/.exec(displayName)?.[0] ?? displayName;
}
