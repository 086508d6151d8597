import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BADGE_SORT_ORDERS, type BadgeSortOrder } from '../../domain/badges';
import { SortButton } from '../Button/SortButton';
import { ListCard } from '../Card/ListCard';
import { RadioRow } from '../RadioRow/RadioRow';
import { Sheet } from '../Sheet/Sheet';

interface BadgeSortButtonProps {
    value: BadgeSortOrder;
    onChange(value: BadgeSortOrder): void;
}

export function BadgeSortButton({ value, onChange }: BadgeSortButtonProps): ReactNode {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const order = t(`passport.sortOrders.${value}`);

    function selectSortOrder(sortOrder: BadgeSortOrder): void {
        setIsOpen(false);
        onChange(sortOrder);
    }

    return (
        <>
            <SortButton
                label={order}
                aria-label={t('passport.sortedBy', { order })}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <Sheet title={t('passport.sortTitle')} onClose={() => setIsOpen(false)}>
                    <ListCard isMuted role="radiogroup">
                        {BADGE_SORT_ORDERS.map((sortOrder) => (
                            <RadioRow
                                key={sortOrder}
                                title={t(`passport.sortOrders.${sortOrder}`)}
                                isSelected={sortOrder === value}
                                onPress={() => selectSortOrder(sortOrder)}
                            />
                        ))}
                    </ListCard>
                </Sheet>
            )}
        </>
    );
}
