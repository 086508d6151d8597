import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanItem } from '../../domain/planItem';
import { useAppNavigation } from '../../navigation/routes';
import { useShowToast } from '../../providers/ToastProvider';
import { useSave } from '../../providers/useSave';
import { deletePlanItem, restorePlanItem } from '../../store/planItems.thunks';
import { Button } from '../Button/Button';
import type { Editor } from '../EditorScreen/useEditor';

interface RemoveItemButtonProps {
    item: PlanItem;
    editor: Editor;
}

export function RemoveItemButton({ item, editor }: RemoveItemButtonProps): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const save = useSave();
    const showToast = useShowToast();

    function closeWithUndo(): void {
        navigation.goBack();
        showToast({
            kind: 'success',
            title: t('days.removed'),
            detail: item.kind === 'note' ? undefined : item.name,
            action: { label: t('common.undo'), onPress: () => void save(restorePlanItem(item)) },
        });
    }

    return (
        <Button
            variant="destructiveText"
            icon="trash-can-outline"
            label={t('planEditor.remove')}
            onPress={() => void editor.saveAndExit(deletePlanItem(item.id), closeWithUndo)}
        />
    );
}
