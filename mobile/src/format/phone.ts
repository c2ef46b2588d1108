import { isolateLtr } from './text';

export function toLocalPhone(phone: string): string {
  return phone.replace(/^\+970/, '0');
}

/** Formats +970599123456 as 0599 123 456. */
export function formatPhone(phone: string): string {
  return isolateLtr(toLocalPhone(phone).replace(/^(\d{4})(\d{3})(\d{3})$/, '$1 $2 $3'));
}

export function buildPhoneUrl(phone: string): string {
  return `tel:${toLocalPhone(phone)}`;
}
