import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { ConfirmSheet } from '../Sheet/ConfirmSheet';
import type { Editor } from './useEditor';

/** While `isDirty`, asks whether to discard the edits before the screen is removed. */
export function DiscardGuard({ editor, isDirty }: { editor: Editor; isDirty: boolean }): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

    usePreventRemove(isDirty && !editor.isExiting, ({ data }) => setBlockedAction(data.action));

    function discardEdits(action: NavigationAction): void {
        setBlockedAction(null);
        editor.exitScreen(() => navigation.dispatch(action));
    }

    if (!blockedAction) {
        return null;
    }
    return (
        <ConfirmSheet
            title={t('editor.discardTitle')}
            message={t('editor.discardMessage')}
            cancelLabel={t('editor.keepEditing')}
            confirmLabel={t('editor.discard')}
            onCancel={() => setBlockedAction(null)}
            onConfirm={() => discardEdits(blockedAction)}
        />
    );
}

/** Subscribes to the enclosing form by itself, so the first edit renders no other field. */
export function FormDiscardGuard({ editor }: { editor: Editor }): ReactNode {
    const { isDirty } = useFormState();
    return <DiscardGuard editor={editor} isDirty={isDirty} />;
}
