import type { ReactNode } from 'react';

export function AdBanner(_props: { parkId?: string }): ReactNode {
    return null;
}
