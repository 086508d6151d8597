import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Credit } from '../../catalog/credits';
import { useSystemActions } from '../../providers/useSystemActions';
import { useFormatter } from '../../store/hooks';
import { Button } from '../Button/Button';
import { Text } from '../Text/Text';
import { useStyles } from './style';

export function CreditRow({ credit }: { credit: Credit }): ReactNode {
    const { t, joinFacts } = useFormatter();
    const styles = useStyles();
    const { openUrl } = useSystemActions();
    const links = [
        { label: t('dataSources.credits.website'), url: credit.url },
        { label: credit.licenseName, url: credit.licenseUrl },
    ];
    return (
        <View style={styles.credit}>
            <Text preset="headline">{credit.attribution}</Text>
            <Text color="textSecondary">{t(`dataSources.credits.${credit.subject}`)}</Text>
            <View style={styles.creditLinks}>
                {links.map(({ label, url }) => (
                    <Button
                        key={url}
                        isSmall
                        role="link"
                        variant="tonal"
                        label={label}
                        aria-label={joinFacts(label, credit.attribution)}
                        trailingIcon="arrow-top-right"
                        onPress={() => openUrl(url)}
                    />
                ))}
            </View>
        </View>
    );
}
