import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { FeatureCard } from '../../src/components/Card/FeatureCard';
import { ListCard } from '../../src/components/Card/ListCard';
import { IconTile } from '../../src/components/Icon/IconTile';
import { ListRow } from '../../src/components/ListRow/ListRow';
import { Text } from '../../src/components/Text/Text';
import { getDisplayHost } from '../../src/domain/links';
import { CENTERED_COLUMN, SCREEN_MARGIN } from '../../src/theme/layout';

interface PreviewWebPageProps {
    url: string;
    onFollowLink(): void;
    onFollowInsecureLink(): void;
    onFollowBrokenLink(): void;
}

/** The page that the preview shows for every URL. Its links reach each state of the browser. */
export function PreviewWebPage({
    url,
    onFollowLink,
    onFollowInsecureLink,
    onFollowBrokenLink,
}: PreviewWebPageProps): ReactNode {
    return (
        <ScrollView contentContainerStyle={styles.page}>
            <FeatureCard style={styles.banner}>
                <IconTile icon="web" tone="highlight" size={48} />
                <Text preset="title" color="onBrand">
                    {getDisplayHost(url)}
                </Text>
                <Text preset="caption" color="onBrandMuted">
                    {url}
                </Text>
            </FeatureCard>
            <Text preset="heading">On a phone, the site opens here</Text>
            <Text color="textSecondary">
                The preview loads no real site. These links show how the browser responds.
            </Text>
            <ListCard isMuted>
                <ListRow icon="link-variant" title="Another page" onPress={onFollowLink} />
                <ListRow
                    icon="lock-open-variant-outline"
                    iconTone="warning"
                    title="An http link"
                    onPress={onFollowInsecureLink}
                />
                <ListRow
                    icon="link-variant-off"
                    iconTone="attention"
                    title="A page that fails"
                    onPress={onFollowBrokenLink}
                />
            </ListCard>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    page: { ...CENTERED_COLUMN, gap: 12, padding: SCREEN_MARGIN },
    banner: { justifyContent: 'flex-end', gap: 6, minHeight: 200, marginBottom: 8, padding: 20 },
});
