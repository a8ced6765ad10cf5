import Bell from 'lucide-react-native/icons/bell';
import Pencil from 'lucide-react-native/icons/pencil';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import type { ComponentProps } from 'react';
import { useSiteDialog, type SiteRequest, type SiteStep } from '@hooks/sites/useSiteDialog';
import { Dialog } from '@components/feedback/Dialog';
import { TextField } from '@components/controls/TextField';

type Content = Omit<ComponentProps<typeof Dialog>, 'visible' | 'onClose'>;

/** A site's menu and what it leads to, in one dialog since iOS cannot open one from another. */
export function SiteDialog(request: SiteRequest) {
  const { step, setStep, visible, hide, close, goTo, rename, deletion } = useSiteDialog(request);
  const { name } = request.site;
  const variant = 'secondary';

  const contents: Record<SiteStep, Content> = {
    menu: {
      title: name,
      actions: [
        { label: 'Rename', icon: Pencil, variant, onPress: () => setStep('rename') },
        {
          label: 'Edit details',
          icon: SlidersHorizontal,
          variant,
          onPress: () => goTo('EditLocation'),
        },
        { label: 'Alert rule', icon: Bell, variant, onPress: () => goTo('AlertRule') },
        { label: 'Delete', icon: Trash, variant: 'danger', onPress: () => setStep('delete') },
      ],
    },
    rename: {
      title: 'Rename site',
      error: rename.failure?.message,
      actions: [{ label: 'Save', busy: rename.busy, onPress: rename.submit }],
      children: (
        <TextField
          control={rename.control}
          name="name"
          label="Name"
          autoFocus
          selectTextOnFocus
          returnKeyType="done"
          onSubmitEditing={rename.submit}
        />
      ),
    },
    discard: {
      title: 'Discard the new name?',
      actions: [{ label: 'Discard', variant: 'danger', onPress: hide }],
      closeLabel: 'Keep editing',
    },
    delete: {
      title: `Delete ${name}?`,
      message: 'Its notes and its alert rule go with it.',
      error: deletion.error,
      actions: [
        { label: 'Delete', variant: 'danger', busy: deletion.busy, onPress: deletion.confirm },
      ],
    },
  };

  return <Dialog visible={visible} onClose={close} {...contents[step]} />;
}
