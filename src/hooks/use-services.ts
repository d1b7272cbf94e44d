import { createContext } from 'react';

import type { Services } from '@/services/services';

import { useProvided } from './use-provided';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useProvided(ServicesContext);
}
