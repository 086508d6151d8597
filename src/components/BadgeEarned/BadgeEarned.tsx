import { useState, type ReactNode } from 'react';
import { getPark } from '../../catalog/parks';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector, useFormatter, useIsLargeText } from '../../store/hooks';
import { Button } from '../Button/Button';
import { ElevatedBadge } from '../ParkBadge/ElevatedBadge';
import { ParkBadge } from '../ParkBadge/ParkBadge';
import { Text } from '../Text/Text';
import { EditVisitDateSheet } from '../VisitDateSheet/EditVisitDateSheet';
import { BadgeReveal } from './BadgeReveal';
import { EarnedLayout } from './EarnedLayout';
import { useEarnedBadgeSize } from './useEarnedBadgeSize';

const MAX_DISPLAY_NAME_LENGTH = 12;

export function BadgeEarned({ navigation, route }: ScreenProps<'BadgeEarned'>): ReactNode {
    const { parkId, date, isReturnVisit } = route.params;
    const { t, formatPartialDate, joinFacts } = useFormatter();
    const visit = useAppSelector((state) => state.visits[parkId]);
    const [isEditingDate, setIsEditingDate] = useState(false);
    const { name } = getPark(parkId);
    const isLongTitle = useIsLargeText() || name.length > MAX_DISPLAY_NAME_LENGTH;
    const size = useEarnedBadgeSize();

    return (
        <>
            <EarnedLayout
                overline={
                    isReturnVisit ? t('badgeEarned.returnVisitAdded') : t('badgeEarned.added')
                }
                title={
                    <Text
                        role="heading"
                        preset={isLongTitle ? 'displaySmall' : 'display'}
                        color="onBrand"
                        align="center"
                    >
                        {name}
                    </Text>
                }
                subtitle={
                    date === null
                        ? undefined
                        : joinFacts(t('passport.visited'), formatPartialDate(date))
                }
                newBadgeCount={isReturnVisit ? 0 : 1}
                secondaryAction={
                    <Button
                        variant="textOnBrand"
                        label={date === null ? t('badge.addDate') : t('badge.editDate')}
                        onPress={() => setIsEditingDate(true)}
                    />
                }
            >
                <BadgeReveal
                    placeholder={<ParkBadge parkId={parkId} isEarned={isReturnVisit} size={size} />}
                >
                    <ElevatedBadge parkId={parkId} isEarned size={size} />
                </BadgeReveal>
            </EarnedLayout>
            {isEditingDate && visit && (
                <EditVisitDateSheet
                    visit={visit}
                    date={date}
                    onSaved={(savedDate) => navigation.setParams({ date: savedDate })}
                    onClose={() => setIsEditingDate(false)}
                />
            )}
        </>
    );
}
