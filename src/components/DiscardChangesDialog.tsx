import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { DiscardDialog } from './DiscardDialog';

type Props = {
  /** Must be false in the render before a saved form navigates away. */
  hasChanges: boolean;
};

/** Asks before the back button, the back gesture or Android back leaves an edited form. */
export function DiscardChangesDialog({ hasChanges }: Props) {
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
    <DiscardDialog
      visible={blockedAction !== undefined}
      onDiscard={discardChanges}
      onKeepEditing={() => setBlockedAction(undefined)}
    />
  );
}
