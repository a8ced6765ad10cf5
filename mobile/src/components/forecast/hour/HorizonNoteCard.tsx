import Mountain from 'lucide-react-native/icons/mountain';
import { Icon } from '@components/content/Icon';
import { Card } from '@components/layout/Card';
import { FactRow } from '../FactRow';

export function HorizonNoteCard({ note }: { note: string }) {
  return (
    <Card>
      <FactRow
        picture={<Icon icon={Mountain} size={22} />}
        title="Your horizon note"
        detail={note}
      />
    </Card>
  );
}
