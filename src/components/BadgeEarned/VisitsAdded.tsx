import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { MAX_CONTENT_WIDTH } from '../../theme/layout';
import { BadgeMosaic } from '../BadgeMosaic/BadgeMosaic';
import { Button } from '../Button/Button';
import { Text } from '../Text/Text';
import { BadgeReveal } from './BadgeReveal';
import { EarnedLayout } from './EarnedLayout';
import { CONTENT_PADDING } from './style';

const MOSAIC_HEIGHT_FRACTION = 0.37;

/** The summary of several visits that were added together. */
export function VisitsAdded({ navigation, route }: ScreenProps<'VisitsAdded'>): ReactNode {
    const { newParkIds, revisitedParkIds } = route.params;
    const { t } = useTranslation();
    const { width, height } = useWindowDimensions();
    const hasNewBadges = newParkIds.length > 0;
    const badgeText = t('badgeEarned.badgeCount', { count: newParkIds.length });
    const returnVisitText = t('badgeEarned.returnVisitCount', { count: revisitedParkIds.length });

    return (
        <EarnedLayout
            overline={t('badgeEarned.added')}
            title={
                <Text role="heading" preset="titleLarge" color="onBrand" align="center">
                    {hasNewBadges ? badgeText : returnVisitText}
                </Text>
            }
            subtitle={hasNewBadges && revisitedParkIds.length > 0 ? returnVisitText : undefined}
            newBadgeCount={newParkIds.length}
            secondaryAction={
                <Button
                    variant="textOnBrand"
                    icon="export-variant"
                    label={t('passport.share')}
                    aria-label={t('sharePassport.title')}
                    onPress={() => navigation.replace('SharePassport')}
                />
            }
        >
            <BadgeReveal>
                <BadgeMosaic
                    parkIds={hasNewBadges ? newParkIds : revisitedParkIds}
                    maxWidth={Math.min(width, MAX_CONTENT_WIDTH) - 2 * CONTENT_PADDING}
                    maxHeight={height * MOSAIC_HEIGHT_FRACTION}
                />
            </BadgeReveal>
        </EarnedLayout>
    );
}
