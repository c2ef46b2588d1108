import type { RequestStatus } from '../../api/schema';

/** The order in which stages are drawn. The server decides which one may follow. */
export const JOB_STAGES: readonly RequestStatus[] = [
  'accepted',
  'on_the_way',
  'inspecting',
  'price_set',
  'in_progress',
  'done',
];

export function isJobStage(status: RequestStatus): boolean {
  return JOB_STAGES.includes(status);
}
