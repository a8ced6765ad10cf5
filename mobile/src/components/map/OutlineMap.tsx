import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Circle, G, Path, Svg } from '@components/primitives/Svg';
import { Banner } from '@components/feedback/Banner';
import { IconButton } from '@components/controls/IconButton';
import { useGazetteer } from '@hooks/places/useGazetteer';
import { useOutlines } from '@hooks/places/useOutlines';
import { useSkyglow } from '@hooks/places/useSkyglow';
import { makeStyles, spacing, tint, useTheme } from '@theme';
import { Glow } from './Glow';
import { GlowLegend } from './GlowLegend';
import { Graticule } from './Graticule';
import { PlaceLabels } from './PlaceLabels';
import { ScaleBar } from './ScaleBar';
import { Terrain } from './Terrain';
import type { SiteMapProps } from './types';
import { useViewport } from './useViewport';
import { useWheelZoom } from './useWheelZoom';
import { isInView, MAX_ZOOM, minZoom, toScreen, type Point, type Size } from './viewport';

const BUTTON_ZOOM_STEPS = 1.5;

function Pin({ x, y }: Point) {
  const { colors } = useTheme();
  return (
    <G testID="map-pin" transform={`translate(${x} ${y})`}>
      <Circle r={10} fill={tint(colors.accent, 0.3)} />
      <Path
        d="M0 0C-3-7-12-14-12-23a12 12 0 0 1 24 0C12-14 3-7 0 0z"
        fill={colors.accent}
        stroke={colors.textStrong}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Circle cy={-23} r={4} fill={colors.textStrong} />
    </G>
  );
}

function SizedMap({ size, ...props }: SiteMapProps & { size: Size }) {
  const styles = useStyles();
  const outlines = useOutlines();
  const gazetteer = useGazetteer();
  const skyglow = useSkyglow();
  const { view, zoomBy, gesture } = useViewport(size, props);
  const surface = useRef<View>(null);
  useWheelZoom(surface, zoomBy);

  const pin = props.pin && toScreen(view, props.pin);
  const anchor = pin && isInView(view, pin) ? pin : { x: view.width / 2, y: view.height / 2 };

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          ref={surface}
          collapsable={false}
          accessible
          role="img"
          aria-label="Map. Tap it to drop a pin, or type a place or coordinates above.">
          <Svg {...size} pointerEvents="none" aria-hidden>
            {outlines.data && (
              <Terrain
                levels={outlines.data}
                view={view}
                shading={skyglow.data && <Glow skyglow={skyglow.data} view={view} />}
              />
            )}
            <Graticule view={view} />
            {gazetteer.data && <PlaceLabels gazetteer={gazetteer.data} view={view} />}
            {pin && <Pin {...pin} />}
          </Svg>
        </View>
      </GestureDetector>
      <View style={styles.scale}>
        <ScaleBar view={view} />
        {skyglow.data && <GlowLegend zoom={view.zoom} />}
      </View>
      <View style={styles.zoom}>
        <IconButton
          repeatable
          icon={Plus}
          label="Zoom in"
          variant="secondary"
          disabled={view.zoom >= MAX_ZOOM}
          onPress={() => zoomBy(BUTTON_ZOOM_STEPS, anchor)}
          style={styles.button}
        />
        <IconButton
          repeatable
          icon={Minus}
          label="Zoom out"
          variant="secondary"
          disabled={view.zoom <= minZoom(view)}
          onPress={() => zoomBy(-BUTTON_ZOOM_STEPS, anchor)}
          style={styles.button}
        />
      </View>
      {outlines.hasFailed && (
        <Banner
          kind="error"
          message="The map did not load."
          action={{ label: 'Retry', onPress: outlines.retry }}
          style={styles.failure}
        />
      )}
    </>
  );
}

/** A map drawn from bundled outlines and place names. It needs no key and no network. */
export function OutlineMap(props: SiteMapProps) {
  const styles = useStyles();
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="outline-map"
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden map measures nothing, and must keep its view for when it shows again.
        if (layout.height > 0) {
          setSize({ width: layout.width, height: layout.height });
        }
      }}
      style={styles.frame}>
      {size && <SizedMap size={size} {...props} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, mapColors }) => ({
  frame: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: mapColors.sea },
  scale: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    gap: spacing.xs,
    pointerEvents: 'none',
  },
  zoom: { position: 'absolute', right: spacing.sm, bottom: spacing.sm, gap: spacing.sm },
  button: { backgroundColor: colors.surface, borderColor: colors.raised, borderWidth: 1 },
  failure: { position: 'absolute', top: spacing.sm, left: spacing.sm, right: spacing.sm },
}));
