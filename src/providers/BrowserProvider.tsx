import type { PropsWithChildren, ReactNode } from 'react';
import type { ParkRoutes } from '../navigation/parkRoutes';
import { useAppNavigation } from '../navigation/routes';

export function BrowserProvider({ children }: PropsWithChildren): ReactNode {
    return children;
}

export function useOpenBrowser(): (page: ParkRoutes['Browser']) => void {
    const navigation = useAppNavigation();
    return (page) => navigation.navigate('Browser', page);
}
