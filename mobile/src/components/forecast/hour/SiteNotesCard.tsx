import type { Location } from '@stargazing/core/schemas';
import { useAppNavigation } from '@navigation/routes';
import { Button } from '@components/controls/Button';
import { Card } from '@components/layout/Card';
import { Text } from '@components/content/Text';
import { CardTitle } from '../Explainer';

/** The site's horizon note, and the invitation to give it a Bortle class. */
export function SiteNotesCard({ site }: { site: Location }) {
  const navigation = useAppNavigation();
  const editSite = () =>
    navigation.navigate('LocationsTab', {
      screen: 'EditLocation',
      params: { locationId: site.id },
      initial: false,
    });
  return (
    <>
      {site.horizonNote ? (
        <Card>
          <CardTitle title="Your horizon note" />
          <Text>{site.horizonNote}</Text>
        </Card>
      ) : null}
      {site.bortle === null && (
        <Button variant="secondary" label="Set this site's Bortle class" onPress={editSite} />
      )}
    </>
  );
}
