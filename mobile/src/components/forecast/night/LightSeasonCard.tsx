import { nextDarkNight } from '@stargazing/core/sky';
import Sun from 'lucide-react-native/icons/sun';
import { useMemo } from 'react';
import type { SiteView } from '@utils/forecast/siteView';
import { useTheme } from '@theme';
import { Card } from '@components/layout/Card';
import { Icon } from '@components/content/Icon';
import { FactRow } from '../FactRow';

export function LightSeasonCard({ view, from }: { view: SiteView; from: number }) {
  const { chartColors } = useTheme();
  const { site, format, offsetAt } = view;
  const date = useMemo(() => nextDarkNight(site, from, offsetAt), [site, from, offsetAt]);
  return (
    <Card>
      <FactRow
        picture={<Icon icon={Sun} size={28} color={chartColors.sun} />}
        title="Too light for stars at this season"
        detail={date ? `Dark hours return on ${format.date(date)}.` : 'No dark hours for months.'}
      />
    </Card>
  );
}
