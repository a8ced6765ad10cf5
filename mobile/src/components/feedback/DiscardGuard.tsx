import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useAppNavigation } from '@navigation/routes';
import { Dialog } from './Dialog';

/** Asks before its screen is left with changes that are not saved. */
export function DiscardGuard({ when }: { when: boolean }) {
  const navigation = useAppNavigation();
  const [heldMove, setHeldMove] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setHeldMove(data.action));

  function discard() {
    setHeldMove(null);
    if (heldMove) {
      navigation.dispatch(heldMove);
    }
  }

  return (
    <Dialog
      visible={heldMove !== null}
      title="Discard your changes?"
      message="They have not been saved."
      actions={[{ label: 'Discard', variant: 'danger', onPress: discard }]}
      closeLabel="Keep editing"
      onClose={() => setHeldMove(null)}
    />
  );
}
