import type { AdSlot } from '../src/services/adSlot.service';

export const noAdSlot: AdSlot = {
    consent: 'not_applicable',
    load: async () => [],
    render: () => null,
};
