import type { ReactNode } from 'react';

export type PassportRoutes = { BadgeEarned: { parkId: string } };

export function renderPassportScreens(): ReactNode {
    return null;
}
