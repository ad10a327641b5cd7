import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from '../i18n';
import { ConfirmationDialog } from '../ui/ConfirmationDialog';

type Props = {
  /** Must be false in the render before a saved form navigates away. */
  hasChanges: boolean;
};

/** Asks before the back button, the back gesture or Android back leaves an edited form. */
export function DiscardChangesDialog({ hasChanges }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    setBlockedAction(undefined);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmationDialog
      visible={blockedAction !== undefined}
      icon="trash-2"
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      destructive
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
