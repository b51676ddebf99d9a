import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { space } from '@/components/theme';
import { IconButton, Overlay, Page, Text } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import type { HistoryEntry } from '@/types/history';

/** A phone cannot lay out a million characters as one text. A part ends with a line where it can. */
const PART = /[^]{1,2000}(?:\n|$)|[^]{1,2000}/g;

const partsOf = (text: string): string[] =>
  (text.match(PART) ?? []).map((part) => part.replace(/\n$/, ''));

/** A matrix's rows and a loan's figures are saved on one line. */
function inLines({ kind, resultDecimal }: HistoryEntry): string {
  if (kind === 'matrix') return resultDecimal.replaceAll('], [', '],\n [');
  return kind === 'finance' ? resultDecimal.replaceAll('; ', '\n') : resultDecimal;
}

/** A tool's result that the Calculator cannot reopen, shown whole. */
export function StoredText({
  entry,
  onClose,
}: {
  entry: HistoryEntry;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const title = t(`history.kind.${entry.kind}`);
  const [parts, firstOfResult] = useMemo(() => {
    const question = partsOf(entry.expression);
    return [question.concat(partsOf(inLines(entry))), question.length];
  }, [entry]);
  return (
    <Overlay label={title} onClose={onClose}>
      <Page
        title={title}
        scroll={false}
        testID="stored-text"
        leading={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
      >
        <FlatList
          focusable
          data={parts}
          initialNumToRender={4}
          contentContainerStyle={styles.body}
          renderItem={({ item, index }) =>
            index < firstOfResult ? (
              <Text selectable variant="numberSmall" tone="muted">
                {item}
              </Text>
            ) : (
              <Text
                selectable
                variant="number"
                testID="stored-result"
                style={index === firstOfResult && styles.result}
              >
                {item}
              </Text>
            )
          }
        />
      </Page>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  body: { padding: space.lg },
  result: { marginTop: space.lg },
});
