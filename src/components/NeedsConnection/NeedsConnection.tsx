import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getDisplayUrl } from '../../domain/links';
import { useAnnouncement } from '../../providers/useAnnouncement';
import { useSystemActions } from '../../providers/useSystemActions';
import { Button } from '../Button/Button';
import { ButtonRow } from '../Button/ButtonRow';
import { EmptyState } from '../EmptyState/EmptyState';
import { Icon } from '../Icon/Icon';
import { Prose } from '../Prose/Prose';
import { Text } from '../Text/Text';
import { useStyles } from './style';

interface NeedsConnectionProps {
    page: { url: string; title: string };
    message: string;
    onRetry(): void;
}

/** Replaces a web page that cannot load with its stored link. */
export function NeedsConnection({ page, message, onRetry }: NeedsConnectionProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const { copyText } = useSystemActions();
    useAnnouncement(t('browser.needsConnection'));
    return (
        <EmptyState icon="wifi-off" title={t('browser.needsConnection')} message={message}>
            <View style={styles.linkPanel}>
                <Icon name="link-variant" color="positiveText" />
                <View style={styles.linkText}>
                    <Text preset="caption" color="textSecondary">
                        {page.title}
                    </Text>
                    <Prose preset="label">{getDisplayUrl(page.url)}</Prose>
                </View>
            </View>
            <ButtonRow>
                <Button
                    variant="muted"
                    icon="content-copy"
                    label={t('browser.copyLink')}
                    onPress={() => copyText(page.url)}
                />
                <Button icon="refresh" label={t('common.tryAgain')} onPress={onRetry} />
            </ButtonRow>
        </EmptyState>
    );
}
