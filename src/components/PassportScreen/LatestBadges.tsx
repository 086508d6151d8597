import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectEarnedParkIds } from '../../store/visits.selectors';
import { BadgeRow } from '../BadgeGrid/BadgeRow';
import { useBadgeColumns } from '../BadgeGrid/useBadgeColumns';
import { Button } from '../Button/Button';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { useStyles } from './style';

interface LatestBadgesProps {
    onSelectPark(parkId: string): void;
}

export const LatestBadges = memo(function LatestBadges({
    onSelectPark,
}: LatestBadgesProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigation = useAppNavigation();
    const { columnCount } = useBadgeColumns();
    const parkIds = useAppSelector(selectEarnedParkIds).slice(-columnCount).reverse();

    return (
        <>
            <SectionHeader
                title={t('passport.latestBadges')}
                action={
                    <Button
                        variant="text"
                        isSmall
                        icon="export-variant"
                        label={t('passport.share')}
                        aria-label={t('sharePassport.title')}
                        onPress={() => navigation.navigate('SharePassport')}
                        style={styles.shareButton}
                    />
                }
            />
            <BadgeRow parkIds={parkIds} isFirst isLast onSelectPark={onSelectPark} />
        </>
    );
});
