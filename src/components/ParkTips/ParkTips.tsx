import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Park } from '../../domain/park';
import { FeatureCard } from '../Card/FeatureCard';
import { ListCard } from '../Card/ListCard';
import { Icon } from '../Icon/Icon';
import { Prose } from '../Prose/Prose';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { Text } from '../Text/Text';
import { ParkContacts } from './ParkContacts';
import { styles } from './style';

export function ParkTips({ park }: { park: Park }): ReactNode {
    const { t } = useTranslation();
    return (
        <>
            <SectionHeader title={t('parkTips.title')} />
            <View style={styles.cards}>
                <FeatureCard style={styles.directions}>
                    <Text preset="overline" color="brandHighlight">
                        {t('parkTips.gettingThere')}
                    </Text>
                    <Prose color="onBrand">{park.gettingThere}</Prose>
                </FeatureCard>
                <ListCard>
                    {park.practicalTips.map((tip) => (
                        <View key={tip} style={styles.tip}>
                            <Icon name="lightbulb-on-outline" color="warningText" />
                            <Prose style={styles.tipText}>{tip}</Prose>
                        </View>
                    ))}
                </ListCard>
                <ParkContacts park={park} />
            </View>
        </>
    );
}
