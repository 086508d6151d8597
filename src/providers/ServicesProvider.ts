import { createContext, use } from 'react';
import type { Services } from '../services/services';

export const ServicesProvider = createContext<Services | null>(null);

export function useServices(): Services {
    const services = use(ServicesProvider);
    if (!services) {
        throw new Error('useServices was called outside ServicesProvider');
    }
    return services;
}
