import type { ReactNode } from 'react';

/** Renders nothing when no booking opens in the future. */
export function NextBookingCard(): ReactNode {
    return null;
}
