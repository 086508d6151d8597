import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

// iOS has no live regions, so text is announced explicitly.

/** Announces `text` to a screen reader on mount and whenever it changes. */
export function useAnnouncement(text: string): void {
    useChangeAnnouncement(text, '');
}

/** Announces `text` to a screen reader whenever it differs from its previous value. */
export function useChangeAnnouncement(text: string, initialText = text): void {
    const previousText = useRef(initialText);
    useEffect(() => {
        if (text !== previousText.current) {
            previousText.current = text;
            AccessibilityInfo.announceForAccessibility(text);
        }
    }, [text]);
}
