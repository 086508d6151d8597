import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useServices } from '../../providers/ServicesProvider';
import { SCREEN_MARGIN } from '../../theme/layout';

interface ErrorScroll<FieldName extends string> {
    scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
    /** Records the offset of the direct child of `EditorScreen` that contains `fieldName`. */
    trackField(fieldName: FieldName, event: LayoutChangeEvent): void;
    /** Also plays the error haptic. */
    scrollToFirstError(errors: Partial<Record<FieldName, unknown>>): void;
}

export function useErrorScroll<FieldName extends string>(): ErrorScroll<FieldName> {
    const { system } = useServices();
    const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
    const fieldOffsets = useRef(new Map<FieldName, number>());

    return {
        scrollRef,
        trackField(fieldName, { nativeEvent }) {
            fieldOffsets.current.set(fieldName, nativeEvent.layout.y);
        },
        scrollToFirstError(errors) {
            system.playHaptic('error');
            const invalidOffsets = [...fieldOffsets.current]
                .filter(([fieldName]) => fieldName in errors)
                .map(([, offset]) => offset);
            if (invalidOffsets.length > 0) {
                const y = Math.max(0, Math.min(...invalidOffsets) - SCREEN_MARGIN);
                scrollRef.current?.scrollTo({ y });
            }
        },
    };
}
