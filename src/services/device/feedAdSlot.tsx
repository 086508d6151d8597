import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { parseAdFeed, type Ad } from '../../domain/ads';
import type { AdSlot } from '../adSlot.service';

export const FEED_TIMEOUT_MS = 5000;

/** Reads the JSON feed that docs/ads.md describes. Without `feedUrl` it sends no request. */
export function createFeedAdSlot(feedUrl: string | undefined): AdSlot {
    return {
        consent: feedUrl ? 'regional' : 'not_applicable',
        load: async () => (feedUrl ? fetchAds(feedUrl) : []),
        render: renderAdImage,
    };
}

export function renderAdImage(ad: Ad): ReactNode {
    return (
        <Image source={{ uri: ad.image }} contentFit="contain" style={StyleSheet.absoluteFill} />
    );
}

async function fetchAds(feedUrl: string): Promise<Ad[]> {
    if (!feedUrl.startsWith('https://')) {
        throw new Error(`feedUrl "${feedUrl}" does not use https`);
    }
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), FEED_TIMEOUT_MS);
    try {
        // A cookie would identify the device, and a redirect could lead to an http URL.
        const response = await fetch(feedUrl, {
            credentials: 'omit',
            redirect: 'error',
            signal: controller.signal,
        });
        if (!response.ok) {
            throw new Error(`feedUrl "${feedUrl}" returned HTTP status ${response.status}`);
        }
        // On Android, `response.json()` fails on a byte order mark, which `TextDecoder` removes.
        const text = new TextDecoder().decode(await response.arrayBuffer());
        return parseAdFeed(JSON.parse(text));
    } finally {
        clearTimeout(timer);
    }
}
