import type { ReactNode } from 'react';
import type { FlexStyle, StyleProp } from 'react-native';
import { getDirection } from '../../domain/language';
import { useServices } from '../../providers/ServicesProvider';
import { useTextEnvironment } from '../../providers/TextEnvironmentProvider';
import { Text, type TextProps } from '../Text/Text';
import { styles } from './style';

const HEBREW_OR_ARABIC_PATTERN = /[\u0590-\u06FF]/;

interface ProseProps extends Omit<TextProps, 'style'> {
    children: string;
    style?: StyleProp<FlexStyle>;
}

/** Catalog text. Untranslated English is laid out left-to-right in a right-to-left language. */
export function Prose({ style, ...props }: ProseProps): ReactNode {
    const { DirectionView } = useServices();
    const { language } = useTextEnvironment();
    if (getDirection(language) === 'ltr' || HEBREW_OR_ARABIC_PATTERN.test(props.children)) {
        return <Text {...props} style={style} />;
    }
    return (
        <DirectionView direction="ltr" style={style}>
            <Text {...props} style={styles.leftToRight} />
        </DirectionView>
    );
}
