import type { ReactNode } from 'react';
import { CREDITS } from '../../catalog/credits';
import { CATALOG_META } from '../../catalog/meta';
import { useFormatter } from '../../store/hooks';
import { ArticleSummary } from '../Article/ArticleSummary';
import { ArticleTopic } from '../Article/ArticleTopic';
import { ListCard } from '../Card/ListCard';
import { Disclaimer } from '../Disclaimer/Disclaimer';
import { StackScreen } from '../Screen/StackScreen';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { CreditRow } from './CreditRow';
import { EvidenceCard } from './EvidenceCard';

export function DataSourcesScreen(): ReactNode {
    const { t, formatDate } = useFormatter();
    const date = formatDate(CATALOG_META.contentDate);
    return (
        <StackScreen title={t('dataSources.title')}>
            <ArticleSummary
                overline={t('dataSources.contentDate', { date })}
                title={t('dataSources.summaryTitle')}
                text={t('dataSources.summary')}
            />

            <SectionHeader title={t('dataSources.official.title')} />
            <ListCard>
                <ArticleTopic
                    icon="pine-tree-variant-outline"
                    title={t('dataSources.official.parksTitle')}
                    text={t('dataSources.official.parks')}
                />
                <ArticleTopic
                    icon="tent"
                    title={t('dataSources.official.bookingTitle')}
                    text={t('dataSources.official.booking')}
                />
                <ArticleTopic
                    icon="weather-partly-cloudy"
                    title={t('dataSources.official.climateTitle')}
                    text={t('dataSources.official.climate')}
                />
            </ListCard>

            <SectionHeader title={t('dataSources.mixed.title')} />
            <EvidenceCard />

            <SectionHeader title={t('dataSources.generated.title')} />
            <ListCard>
                <ArticleTopic
                    icon="text-long"
                    title={t('dataSources.generated.textTitle')}
                    text={t('dataSources.generated.text')}
                />
                <ArticleTopic
                    icon="palette-outline"
                    title={t('dataSources.generated.postersTitle')}
                    text={t('dataSources.generated.posters')}
                />
            </ListCard>

            <SectionHeader title={t('dataSources.credits.title')} />
            <ListCard>
                {CREDITS.map((credit) => (
                    <CreditRow key={credit.subject} credit={credit} />
                ))}
            </ListCard>
            <Disclaimer />
        </StackScreen>
    );
}
