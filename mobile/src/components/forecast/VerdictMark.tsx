import type { Verdict } from '@stargazing/core/schemas';
import { makeStyles, tint } from '@theme';
import { GridText } from './grid/GridText';

/** A word or an initial, drawn as a verdict: solid for Go, outlined for Maybe and bare for No. */
export function VerdictMark({ verdict, text }: { verdict: Verdict | null; text: string }) {
  const styles = useStyles();
  return (
    <GridText style={[styles.mark, verdict ? styles[verdict] : styles.unknown]}>{text}</GridText>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  mark: { minWidth: 22, borderRadius: 8, borderWidth: 1, borderColor: colors.transparent },
  go: { backgroundColor: colors.goodFill, color: colors.onGoodFill },
  maybe: { borderColor: colors.fair, backgroundColor: tint(colors.fair, 0.12), color: colors.fair },
  no: { color: colors.textSoft },
  unknown: { borderStyle: 'dashed', borderColor: colors.raised, color: colors.textFaint },
}));
