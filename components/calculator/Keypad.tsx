import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, useTheme } from '@/components/theme';
import { Touchable } from '@/components/ui';
import { useCalculator } from '@/services/calculator';
import { useTranslation } from '@/services/i18n';

import { Key, keyStyles } from './Key';
import { KeyLabel } from './KeyLabel';
import {
  LANDSCAPE_DIGITS,
  LANDSCAPE_PAGES,
  PORTRAIT_PAGES,
  type KeyPage,
  type KeyRows,
} from './keys';
import { ROLLOVER } from './rollover';

const PAGE_LABELS: Record<KeyPage, string> = {
  digits: '123',
  functions: 'sin',
  integers: 'gcd',
  hex: '0xF',
};

interface TabsProps<Page> {
  pages: Record<Page & KeyPage, KeyRows>;
  selected: Page;
  onSelect: (page: Page) => void;
}

function PageTabs<Page extends KeyPage>({ pages, selected, onSelect }: TabsProps<Page>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (Object.keys(pages) as Page[]).map((page) => (
    <Touchable
      key={page}
      label={t(`calculator.pages.${page as KeyPage}`)}
      testID={`keys-${page}`}
      role="radio"
      aria-checked={page === selected}
      onPress={() => onSelect(page)}
      style={[keyStyles.key, { backgroundColor: colors.background }]}
    >
      <KeyLabel variant="numberSmall" tone={page === selected ? 'accentInk' : 'muted'}>
        {PAGE_LABELS[page]}
      </KeyLabel>
      {page === selected && <View style={[styles.mark, { backgroundColor: colors.accentInk }]} />}
    </Touchable>
  ));
}

function Keys({ rows, onTyped }: { rows: KeyRows; onTyped?: () => void }): ReactNode {
  const locale = useCalculator((state) => state.locale);
  return rows.map((row, index) => (
    <View key={index} style={styles.row}>
      {row.map((id) => (
        <Key key={id} id={id} locale={locale} onTyped={onTyped} />
      ))}
    </View>
  ));
}

/** One set of keys at a time. Picking a function goes back to the digits, for its argument. */
function CompactKeys(): ReactElement {
  const [page, setPage] = useState<KeyPage>('digits');
  const locale = useCalculator((state) => state.locale);
  return (
    <View style={styles.block}>
      <View style={styles.row}>
        <PageTabs pages={PORTRAIT_PAGES} selected={page} onSelect={setPage} />
        <Key id="clear" locale={locale} />
        <Key id="backspace" locale={locale} />
      </View>
      <Keys
        rows={PORTRAIT_PAGES[page]}
        onTyped={page === 'hex' ? undefined : () => setPage('digits')}
      />
    </View>
  );
}

function ExtendedKeys(): ReactElement {
  const [page, setPage] = useState<keyof typeof LANDSCAPE_PAGES>('functions');
  return (
    <>
      <View style={[styles.block, styles.functions]}>
        <View style={[styles.row, styles.tabs]}>
          <PageTabs pages={LANDSCAPE_PAGES} selected={page} onSelect={setPage} />
        </View>
        <View style={[styles.block, styles.page]}>
          <Keys rows={LANDSCAPE_PAGES[page]} />
        </View>
      </View>
      <View style={styles.block}>
        <Keys rows={LANDSCAPE_DIGITS} />
      </View>
    </>
  );
}

/** The keys call the calculator's actions themselves, so typing never renders them again. */
export const Keypad = memo(function Keypad({ extended }: { extended: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      {...ROLLOVER}
      role="group"
      aria-label={t('calculator.keypad')}
      testID="keypad"
      style={[styles.row, { backgroundColor: colors.hairline }]}
    >
      {extended ? <ExtendedKeys /> : <CompactKeys />}
    </View>
  );
});

const styles = StyleSheet.create({
  // The keypad's ground shows through the gaps as its rules.
  row: { flex: 1, flexDirection: 'row', gap: size.line },
  block: { flex: 1, gap: size.line },
  functions: { flex: 1.15 },
  tabs: { flexBasis: 0 },
  page: { flexGrow: 5, flexBasis: 4 * size.line },
  mark: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 3 * size.line },
});
