import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from './style';

// The library's default parts carry English accessibility labels.

export function SheetBackdrop({ style, ...props }: BottomSheetBackdropProps): ReactNode {
    const styles = useStyles();
    return (
        <View aria-hidden pointerEvents="box-none" style={StyleSheet.absoluteFill}>
            <BottomSheetBackdrop
                {...props}
                opacity={1}
                appearsOnIndex={0}
                disappearsOnIndex={-1}
                style={[style, styles.backdrop]}
            />
        </View>
    );
}

export function SheetHandle(): ReactNode {
    const styles = useStyles();
    return (
        <View style={styles.handleArea}>
            <View style={styles.handle} />
        </View>
    );
}
