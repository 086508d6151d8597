import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BrowserPage } from '../../navigation/parkRoutes';
import { useOpenBrowser } from '../../providers/BrowserProvider';
import { Button, type ButtonProps } from '../Button/Button';

interface ReserveButtonProps extends Pick<ButtonProps, 'variant' | 'aria-label'> {
    page: BrowserPage;
}

export function ReserveButton({ page, ...props }: ReserveButtonProps): ReactNode {
    const { t } = useTranslation();
    const openBrowser = useOpenBrowser();
    return (
        <Button
            isSmall
            variant="tonal"
            trailingIcon="arrow-top-right"
            label={t('parkDetail.reserve')}
            aria-label={t('parkDetail.reserveNamed', { name: page.title })}
            onPress={() => openBrowser(page)}
            {...props}
        />
    );
}
