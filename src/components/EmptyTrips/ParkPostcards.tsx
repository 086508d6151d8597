import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { getPark } from '../../catalog/parks';
import { useServices } from '../../providers/ServicesProvider';
import { ParkImage } from '../ParkImage/ParkImage';
import { Text, type TextProps } from '../Text/Text';
import { useStyles } from './style';

/** A decorative illustration, which is not mirrored in right-to-left languages. */
export function ParkPostcards(): ReactNode {
    const { DirectionView } = useServices();
    const styles = useStyles();
    return (
        <View aria-hidden style={styles.illustration}>
            <DirectionView direction="ltr" style={styles.postcards}>
                <Postcard parkId="acad" style={[styles.sidePostcard, styles.startPostcard]} />
                <Postcard parkId="arch" align="center" style={styles.centerPostcard} />
                <Postcard
                    parkId="yose"
                    align="end"
                    style={[styles.sidePostcard, styles.endPostcard]}
                />
            </DirectionView>
        </View>
    );
}

interface PostcardProps {
    parkId: string;
    align?: TextProps['align'];
    style: StyleProp<ViewStyle>;
}

function Postcard({ parkId, align, style }: PostcardProps): ReactNode {
    const styles = useStyles();
    return (
        <View style={[styles.postcard, style]}>
            <ParkImage parkId={parkId} size="card" style={styles.postcardPicture} />
            <Text preset="wordmark" color="brandSurface" align={align} style={styles.postcardName}>
                {getPark(parkId).name}
            </Text>
        </View>
    );
}
