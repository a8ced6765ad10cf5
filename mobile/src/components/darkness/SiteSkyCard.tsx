import type { Location } from '@stargazing/core/schemas';
import Compass from 'lucide-react-native/icons/compass';
import { SettingsRow } from '@components/controls/SettingsRow';
import { Card } from '@components/layout/Card';
import { Box } from '@components/primitives/Box';
import { useAppNavigation } from '@navigation/routes';
import { makeStyles } from '@theme';
import { SiteSkyRow } from './SiteSkyRow';

export function SiteSkyCard({ site }: { site: Location }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Card flush>
      <SiteSkyRow site={site} />
      <Box style={styles.divider} />
      <SettingsRow
        icon={Compass}
        label="Darker nearby"
        onPress={() => navigation.navigate('DarkerNearby', { locationId: site.id })}
      />
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.divider },
}));
