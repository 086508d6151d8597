import { ThemeProvider } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../../providers/ServicesProvider';
import { TextEnvironmentProvider } from '../../providers/TextEnvironmentProvider';
import { useSystemActions } from '../../providers/useSystemActions';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectProgress } from '../../store/visits.selectors';
import { SHARED_PICTURE_THEME } from '../../theme/passportColors';
import { Button } from '../Button/Button';
import { FormFooter } from '../EditorScreen/FormFooter';
import { CompactHeader } from '../Screen/CompactHeader';
import { PassportPicture } from './PassportPicture';
import { ScaleToFit } from './ScaleToFit';
import { PICTURE_SIZE, useStyles } from './style';

/** The shared picture is the same in every theme, font scale and window size. */
export function SharePassport(): ReactNode {
    const { t, joinFacts } = useFormatter();
    const { files } = useServices();
    const { reportFailure } = useSystemActions();
    const styles = useStyles();
    const { visitCount, parkCount } = useAppSelector(selectProgress);
    const pictureRef = useRef<View>(null);
    const [isSharing, setIsSharing] = useState(false);
    const progressText = t('passport.progress', { visitCount, parkCount });

    async function sharePicture(): Promise<void> {
        if (pictureRef.current) {
            setIsSharing(true);
            await files.shareViewAsImage(pictureRef.current).catch(reportFailure);
            setIsSharing(false);
        }
    }

    return (
        <View style={styles.screen}>
            <CompactHeader title={t('sharePassport.title')} />
            <View
                accessible
                role="img"
                aria-label={joinFacts(t('sharePassport.pictureLabel'), progressText)}
                style={styles.previewArea}
            >
                <ScaleToFit {...PICTURE_SIZE}>
                    <View aria-hidden style={styles.previewFrame}>
                        <ThemeProvider value={SHARED_PICTURE_THEME}>
                            <TextEnvironmentProvider fixedFontScale={1}>
                                <PassportPicture ref={pictureRef} />
                            </TextEnvironmentProvider>
                        </ThemeProvider>
                    </View>
                </ScaleToFit>
            </View>
            <FormFooter>
                <Button
                    icon="export-variant"
                    label={t('sharePassport.share')}
                    disabled={isSharing}
                    onPress={() => void sharePicture()}
                />
            </FormFooter>
        </View>
    );
}
