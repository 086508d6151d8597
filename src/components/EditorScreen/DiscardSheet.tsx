import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../Sheet/ConfirmSheet';
import type { Editor } from './useEditor';

export function DiscardSheet({ editor }: { editor: Editor }): ReactNode {
    const { t } = useTranslation();
    if (!editor.discardPrompt) {
        return null;
    }
    return (
        <ConfirmSheet
            title={t('editor.discardTitle')}
            message={t('editor.discardMessage')}
            cancelLabel={t('editor.keepEditing')}
            confirmLabel={t('editor.discard')}
            {...editor.discardPrompt}
        />
    );
}
