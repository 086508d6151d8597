import type { ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';
import { useStyles } from './style';

/** `label` names the current sort order. */
export function SortButton(
    props: Pick<ButtonProps, 'label' | 'aria-label' | 'onPress'>,
): ReactNode {
    const styles = useStyles();
    return (
        <Button {...props} variant="text" isSmall icon="swap-vertical" style={styles.sortButton} />
    );
}
