import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentTabs } from '../SegmentTabs/SegmentTabs';
import { GUIDE_SECTIONS, type GuideSection } from './guideSections';

interface GuideTabsProps {
    value: GuideSection;
    onChange(section: GuideSection): void;
}

export function GuideTabs(props: GuideTabsProps): ReactNode {
    const { t } = useTranslation();
    const tabs = GUIDE_SECTIONS.map((value) => ({ value, label: t(`parkDetail.tabs.${value}`) }));
    return <SegmentTabs {...props} tabs={tabs} />;
}
