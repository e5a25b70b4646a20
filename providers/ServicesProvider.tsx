import { requiredContext } from '@/lib/requiredContext';
import type { Services } from '@/src/core/infrastructure/services';

export const [ServicesProvider, useServices] = requiredContext<Services>('ServicesProvider');
