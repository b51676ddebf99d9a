import { createContext, use, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space, useTheme } from '@/components/theme';

import { Text } from './Text';

/** The edge where a tab bar already keeps content clear of the system's bars. */
export const CoveredEdge = createContext<'bottom' | 'left' | null>(null);

/** The header never scrolls away, so its text grows less than other text. */
export const HEADER_GROWTH = 1.3;

export interface PageProps {
  title: string;
  keepCase?: boolean;
  /** Leaves the header out, for a page that needs the height. */
  hideHeader?: boolean;
  leading?: ReactNode;
  /** Icon buttons or a badge at the end of the header. */
  actions?: ReactNode;
  /** Stays in view at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Off, the children fill the page with no padding, and scroll what they need to. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Lifts the limit on the content's width. */
  wide?: boolean;
  role?: 'main';
  testID?: string;
  children: ReactNode;
}

/** A whole-window layout: safe areas, header, scrolling and room for the keyboard. */
export function Page({
  title,
  keepCase,
  hideHeader,
  leading,
  actions,
  footer,
  scroll = true,
  scrollRef,
  wide,
  role,
  testID,
  children,
}: PageProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const covered = use(CoveredEdge);
  const column = !wide && styles.column;
  const rule = { borderColor: colors.hairline };
  return (
    // Android draws edge to edge, so its window no longer shrinks for the keyboard either.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View
        role={role}
        testID={testID}
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingRight: insets.right,
            paddingLeft: covered === 'left' ? 0 : insets.left,
            paddingBottom: covered === 'bottom' ? 0 : insets.bottom,
          },
        ]}
      >
        {!hideHeader && (
          <View style={[styles.ruleBelow, rule]}>
            <View style={[styles.header, column]}>
              {leading}
              <Text
                variant="title"
                level={1}
                maxFontSizeMultiplier={HEADER_GROWTH}
                keepCase={keepCase}
                style={[styles.title, !leading && { marginLeft: space.md }]}
              >
                {title}
              </Text>
              {actions}
            </View>
          </View>
        )}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            style={styles.fill}
            contentContainerStyle={[styles.content, column]}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, column]}>{children}</View>
        )}
        {footer && (
          <View style={[styles.ruleAbove, rule]}>
            <View style={[styles.footer, column]}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.content, alignSelf: 'center' },
  ruleBelow: { borderBottomWidth: size.line },
  ruleAbove: { borderTopWidth: size.line },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.key,
    paddingHorizontal: space.xs,
  },
  title: { flex: 1, marginHorizontal: space.xs },
  content: { flexGrow: 1, padding: space.lg, gap: space.lg },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.sm },
});
