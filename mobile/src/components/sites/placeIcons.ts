import type { Place, StargazingKind } from '@stargazing/core/places';
import type { LucideIcon } from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Telescope from 'lucide-react-native/icons/telescope';
import Trees from 'lucide-react-native/icons/trees';

const ICONS: Record<StargazingKind, LucideIcon> = {
  'dark-sky': Sparkles,
  observatory: Telescope,
  park: Trees,
  peak: Mountain,
  pass: Mountain,
  village: MapPin,
  spot: MapPin,
};

export const iconOfPlace = ({ kind }: Place): LucideIcon => (kind ? ICONS[kind] : MapPin);
