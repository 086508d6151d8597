import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BADGE_SORT_ORDERS, type BadgeSortOrder } from '../../domain/badges';
import { Button } from '../Button/Button';
import { ListCard } from '../Card/ListCard';
import { RadioRow } from '../RadioRow/RadioRow';
import { Sheet } from '../Sheet/Sheet';
import { useStyles } from './style';

interface BadgeSortButtonProps {
    value: BadgeSortOrder;
    onChange(value: BadgeSortOrder): void;
}

export function BadgeSortButton({ value, onChange }: BadgeSortButtonProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const [isOpen, setIsOpen] = useState(false);
    const order = t(`passport.sortOrders.${value}`);

    function selectSortOrder(sortOrder: BadgeSortOrder): void {
        setIsOpen(false);
        onChange(sortOrder);
    }

    return (
        <>
            <Button
                variant="text"
                isSmall
                icon="swap-vertical"
                label={order}
                aria-label={t('passport.sortedBy', { order })}
                onPress={() => setIsOpen(true)}
                style={styles.sortButton}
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
