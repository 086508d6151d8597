import type { AdSlot } from '../src/services/adSlot.service';

export const noAdSlot: AdSlot = { load: async () => null };

export const sampleAdSlot: AdSlot = noAdSlot;
