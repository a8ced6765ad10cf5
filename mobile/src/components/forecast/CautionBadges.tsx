import type { Caution } from '@stargazing/core/schemas';
import { CAUTION_WORDS } from '@stargazing/core/verdict';
import type { LucideIcon } from 'lucide-react-native';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Haze from 'lucide-react-native/icons/haze';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Split from 'lucide-react-native/icons/split';
import Wind from 'lucide-react-native/icons/wind';
import { StyleSheet } from 'react-native';
import { spacing } from '@theme';
import { Badge } from '@components/content/Badge';
import { Box } from '@components/primitives/Box';

const ICONS: Record<Caution, LucideIcon> = {
  rain: CloudRain,
  fog: CloudFog,
  gusts: Wind,
  haze: Haze,
  models: Split,
  thunder: CloudLightning,
  smoke: Haze,
  dust: Haze,
  visibility: Haze,
  cloudier: RadioTower,
};

export function CautionBadges({ cautions }: { cautions: readonly Caution[] }) {
  return cautions.length === 0 ? null : (
    <Box style={styles.badges}>
      {cautions.map(caution => (
        <Badge key={caution} status="fair" icon={ICONS[caution]} label={CAUTION_WORDS[caution]} />
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
