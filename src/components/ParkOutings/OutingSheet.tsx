import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayHost } from '../../domain/links';
import type { Drive, Hike } from '../../domain/park';
import { useOpenBrowser } from '../../providers/BrowserProvider';
import { AddToTripSheet } from '../AddToTripSheet/AddToTripSheet';
import { Button } from '../Button/Button';
import { ListRow } from '../ListRow/ListRow';
import { Prose } from '../Prose/Prose';
import { Sheet } from '../Sheet/Sheet';

interface OutingSheetProps {
    parkId: string;
    kind: 'hike' | 'drive';
    outing: Hike | Drive;
    onClose(): void;
}

/** The details of a hike or a drive. `children` are its facts. */
export function OutingSheet({
    parkId,
    kind,
    outing,
    onClose,
    children,
}: PropsWithChildren<OutingSheetProps>): ReactNode {
    const { t } = useTranslation();
    const openBrowser = useOpenBrowser();
    const [isAdding, setIsAdding] = useState(false);
    const { id, name, summary, sourceUrl, evidence } = outing;

    function openSource(): void {
        onClose();
        openBrowser({ url: sourceUrl, title: name });
    }

    if (isAdding) {
        return (
            <AddToTripSheet
                parkId={parkId}
                kind={kind}
                catalogId={id}
                name={name}
                onClose={onClose}
            />
        );
    }
    return (
        <Sheet
            title={name}
            onClose={onClose}
            footer={
                <Button
                    icon="plus"
                    label={t('parkOutings.addToTrip')}
                    onPress={() => setIsAdding(true)}
                />
            }
        >
            <Prose>{summary}</Prose>
            {children}
            <ListRow
                icon={evidence === 'official' ? 'check-circle-outline' : 'information-outline'}
                iconTone={evidence === 'official' ? 'positive' : 'neutral'}
                title={t(`parkOutings.evidence.${evidence}`)}
                subtitle={getDisplayHost(sourceUrl)}
                onPress={openSource}
            />
        </Sheet>
    );
}
