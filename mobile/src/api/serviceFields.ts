import type { ServiceField } from './schema';

/** In display order. */
export const SERVICE_FIELDS: ServiceField[] = [
  'electric',
  'plumbing',
  'carpentry',
  'hvac',
  'painting',
  'metalwork',
  'general',
  'cleaning',
  'supplies',
];
