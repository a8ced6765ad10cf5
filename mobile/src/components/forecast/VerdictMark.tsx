import { MISSING } from '@stargazing/core/format';
import type { Verdict } from '@stargazing/core/schemas';
import { makeStyles, tint } from '@theme';
import { verdictWord } from '@utils/forecast/verdictWord';
import { GridText } from './grid/GridText';

/** "Maybe" is too long for a night's column. */
export const verdictSign = (verdict: Verdict | null): string =>
  verdict === null ? MISSING : verdict === 'maybe' ? '~' : verdictWord(verdict);

interface VerdictMarkProps {
  verdict: Verdict | null;
  /** Shown in place of the verdict's own sign. */
  text?: string;
}

/** A night's verdict in the least room: solid for Go, outlined for Maybe and bare for No. */
export function VerdictMark({ verdict, text = verdictSign(verdict) }: VerdictMarkProps) {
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
