import Info from 'lucide-react-native/icons/info';
import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GLOSSARY, type Term } from '@config/glossary';
import { spacing, useTheme } from '@theme';
import { Dialog } from '@components/feedback/Dialog';
import { IconButton } from '@components/controls/IconButton';
import { Text } from '@components/content/Text';

const ExplainContext = createContext<(term: Term) => void>(() => {});

export const useExplain = () => use(ExplainContext);

/** Holds the one dialog in which every term on a screen explains itself. */
export function Explainer({ children }: { children: ReactNode }) {
  // The term outlives the dialog, so that its words stay while it fades.
  const [shown, setShown] = useState<{ term: Term; visible: boolean }>();
  const explain = useCallback((term: Term) => setShown({ term, visible: true }), []);
  return (
    <ExplainContext value={explain}>
      {children}
      {shown && (
        <Dialog
          visible={shown.visible}
          title={GLOSSARY[shown.term][0]}
          message={GLOSSARY[shown.term][1]}
          closeLabel="Got it"
          onClose={() => setShown({ ...shown, visible: false })}
        />
      )}
    </ExplainContext>
  );
}

export function CardTitle({ title, term }: { title: string; term?: Term }) {
  const { colors } = useTheme();
  const explain = useExplain();
  return (
    <View style={styles.row}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  button: { margin: -spacing.md },
});
