import Info from 'lucide-react-native/icons/info';
import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GLOSSARY, type Term } from '@config/glossary';
import { spacing, useTheme } from '@theme';
import { Dialog } from '@components/feedback/Dialog';
import { IconButton } from '@components/controls/IconButton';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';

const ExplainContext = createContext<(...terms: Term[]) => void>(() => {});

export const useExplain = () => use(ExplainContext);

/** Holds the one dialog in which every term on a screen explains itself. */
export function Explainer({ children }: { children: ReactNode }) {
  // The terms outlive the dialog, so that their words stay while it fades.
  const [shown, setShown] = useState<{ terms: Term[]; visible: boolean }>();
  const explain = useCallback((...terms: Term[]) => setShown({ terms, visible: true }), []);
  const [first, ...others] = shown?.terms ?? [];
  return (
    <ExplainContext value={explain}>
      {children}
      {shown && first && (
        <Dialog
          visible={shown.visible}
          title={GLOSSARY[first][0]}
          message={GLOSSARY[first][1]}
          closeLabel="Got it"
          onClose={() => setShown({ ...shown, visible: false })}>
          {others.map(term => (
            <Text key={term} tone="soft">
              <Text variant="bodyStrong" tone="strong">
                {GLOSSARY[term][0]}.
              </Text>{' '}
              {GLOSSARY[term][1]}
            </Text>
          ))}
        </Dialog>
      )}
    </ExplainContext>
  );
}

export function CardTitle({ title, term }: { title: string; term?: Term }) {
  const { colors } = useTheme();
  const explain = useExplain();
  return (
    <Box style={styles.row}>
      <Text role="heading" aria-level={2} variant="heading" tone="strong" style={styles.title}>
        {title}
      </Text>
      {term && (
        <IconButton
          icon={Info}
          label={`Explain: ${GLOSSARY[term][0]}`}
          color={colors.textFaint}
          onPress={() => explain(term)}
          style={styles.button}
        />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  button: { margin: -spacing.md },
});
