import { describeSiteSky } from '@stargazing/core/darkness';
import { formatCoordinates } from '@stargazing/core/geo';
import { MAX_LINK_LENGTH } from '@stargazing/core/places';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Pointer from 'lucide-react-native/icons/pointer';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useSkyglow } from '@hooks/places/useSkyglow';
import type { AddLocationState } from '@hooks/sites/useAddLocationScreen';
import { makeStyles, radii, spacing, touch, useTheme } from '@theme';
import { Banner } from '@components/feedback/Banner';
import { Button } from '@components/controls/Button';
import { ErrorBoundary } from '@components/feedback/ErrorBoundary';
import { IconButton } from '@components/controls/IconButton';
import { Screen } from '@components/layout/Screen';
import { Input } from '@components/controls/TextField';
import SiteMap from '../map/SiteMap';
import { SearchResults } from './SearchResults';
import { SpotLine } from './SpotLine';

/** Keeps a browser's Tab key off the covered map's buttons. */
const OUT_OF_REACH = { inert: true };

export function SpotPicker({ screen }: { screen: AddLocationState }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { search, spot, focus, positionProblem } = screen;
  const { outcome } = search;
  const skyglow = useSkyglow().data;
  const sky =
    spot && skyglow && describeSiteSky({ bortle: null, estimatedSqm: skyglow.sqmAt(spot) });
  const showsMap = outcome.kind === 'idle' || outcome.kind === 'unreadable';

  return (
    <Screen scroll={false} sky="ridge">
      <View>
        <Input
          label="Town or coordinates"
          hideLabel
          placeholder="Town, park or coordinates"
          value={search.text}
          onChangeText={search.setText}
          onSubmitEditing={() =>
            'spots' in outcome && outcome.spots[0] && screen.goTo(outcome.spots[0])
          }
          error={'problem' in outcome ? outcome.problem : undefined}
          maxLength={MAX_LINK_LENGTH}
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="search"
          style={styles.input}
        />
        {search.text !== '' && (
          <IconButton
            icon={X}
            label="Clear the search"
            color={colors.textFaint}
            onPress={() => search.setText('')}
            style={styles.clear}
          />
        )}
      </View>
      <View style={styles.frame}>
        {/* Covered by the results and not removed, which would make iOS build its map again. */}
        <View aria-hidden={!showsMap} {...(!showsMap && OUT_OF_REACH)} style={styles.fill}>
          <ErrorBoundary
            fallback={
              <Banner kind="warning" message="The map did not load. Search still works." />
            }>
            <SiteMap pin={spot} focus={focus} onPick={screen.drop} />
          </ErrorBoundary>
          <Button
            label="Use my position"
            icon={LocateFixed}
            variant="secondary"
            compact
            busy={screen.isLocating}
            onPress={screen.locate}
            style={styles.locate}
          />
        </View>
        <SearchResults search={search} onChoose={screen.goTo} />
      </View>
      {showsMap && (
        <>
          {positionProblem && <Banner kind="error" message={positionProblem} />}
          <View style={styles.choice}>
            {spot ? (
              <SpotLine title={screen.title} detail={formatCoordinates(spot)} note={sky}>
                <Button label="Next" onPress={screen.next} />
              </SpotLine>
            ) : (
              <SpotLine
                icon={Pointer}
                title="Tap the map to drop a pin"
                detail="Or type a place, or paste coordinates or a map link"
              />
            )}
          </View>
        </>
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  input: { paddingRight: touch.target },
  clear: { position: 'absolute', top: 2, right: 2 },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderColor: colors.edge,
    borderWidth: 1,
    borderRadius: radii.card,
    backgroundColor: colors.page,
  },
  fill: { flex: 1 },
  locate: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    backgroundColor: colors.surface,
    borderColor: colors.raised,
    borderWidth: 1,
  },
  // Room for two lines of title, so that the map keeps its size as the pin moves.
  choice: { minHeight: 80, justifyContent: 'center' },
}));
