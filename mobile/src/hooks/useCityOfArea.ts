import type { City } from '../api/schema';
import { useCities } from './locations';

/** Undefined until the cities have loaded. */
export function useCityOfArea(areaId: string | null): City | undefined {
  return useCities().data?.find((city) => city.areas.some((area) => area.id === areaId));
}
