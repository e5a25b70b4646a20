// Written and checked by `scripts/content/host.ts`.
import address from '@/generated/host/index.json';

export const configuredHost = address || undefined;
