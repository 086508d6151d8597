import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Strings } from '../../i18n/resources';
import { ArticleSummary } from '../Article/ArticleSummary';
import { ArticleTopic } from '../Article/ArticleTopic';
import { ListCard } from '../Card/ListCard';
import type { IconName } from '../Icon/Icon';
import { StackScreen } from '../Screen/StackScreen';
import { SectionHeader } from '../SectionHeader/SectionHeader';

interface Topic {
    id: keyof Strings['privacy']['topics'];
    icon: IconName;
}

const DEVICE_TOPICS: Topic[] = [
    { id: 'storage', icon: 'cellphone' },
    { id: 'deviceBackups', icon: 'cloud-outline' },
    { id: 'reminders', icon: 'bell-outline' },
    { id: 'calendar', icon: 'calendar-blank-outline' },
    { id: 'sharing', icon: 'tray-arrow-up' },
];

const ONLINE_TOPICS: Topic[] = [
    { id: 'websites', icon: 'web' },
    { id: 'maps', icon: 'map-marker-outline' },
    { id: 'ads', icon: 'bullhorn-outline' },
];

/** docs/privacy.md publishes the same statement, and a test compares the two. */
export function PrivacyScreen(): ReactNode {
    const { t } = useTranslation();
    return (
        <StackScreen title={t('privacy.title')}>
            <ArticleSummary
                overline={t('privacy.hint')}
                title={t('privacy.summaryTitle')}
                text={t('privacy.summary')}
            />
            <SectionHeader title={t('privacy.onDevice')} />
            <TopicCard topics={DEVICE_TOPICS} />
            <SectionHeader title={t('privacy.online')} />
            <TopicCard topics={ONLINE_TOPICS} />
        </StackScreen>
    );
}

function TopicCard({ topics }: { topics: Topic[] }): ReactNode {
    const { t } = useTranslation();
    return (
        <ListCard>
            {topics.map(({ id, icon }) => (
                <ArticleTopic
                    key={id}
                    icon={icon}
                    title={t(`privacy.topics.${id}.title`)}
                    text={t(`privacy.topics.${id}.text`)}
                />
            ))}
        </ListCard>
    );
}
