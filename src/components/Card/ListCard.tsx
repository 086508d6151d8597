import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useStyles } from './style';

interface ListCardProps extends ViewProps {
    /** For a list inside a card or sheet. */
    isMuted?: boolean;
}

/** A card that separates its children with hairlines. */
export function ListCard({ isMuted, style, children, ...props }: ListCardProps): ReactNode {
    const styles = useStyles();
    return (
        <View {...props} style={[isMuted ? styles.mutedCard : styles.card, styles.listCard, style]}>
            {Children.toArray(children)
                .filter(isValidElement)
                .map((row, index) => (
                    <Fragment key={row.key}>
                        {index > 0 && <View style={styles.divider} />}
                        {row}
                    </Fragment>
                ))}
        </View>
    );
}
