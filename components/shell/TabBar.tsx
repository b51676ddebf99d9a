import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { size, space, typeStyle, useTheme } from '@/components/theme';
import { Icon, Text, Touchable } from '@/components/ui';
import { useTranslation } from '@/services/i18n';

const TABS = [
  { route: 'index', name: 'calculator', icon: 'calculator-variant-outline' },
  { route: 'history', name: 'history', icon: 'history' },
  { route: 'tools', name: 'tools', icon: 'math-compass' },
  { route: 'settings', name: 'settings', icon: 'tune-variant' },
] as const;

/** Like the system's own tab bars, it keeps its labels at one size so that four always fit. */
const LABEL = { ...typeStyle('label', 13 / 15), letterSpacing: 0.4 };

export function TabBar({
  state,
  navigation,
  insets,
  rail,
}: BottomTabBarProps & { rail: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const placement = rail
    ? [styles.rail, { paddingTop: insets.top }]
    : [styles.bar, { paddingRight: insets.right }];
  return (
    <View
      role="navigation"
      aria-label={t('common.tabs.label')}
      style={{ backgroundColor: colors.surface }}
    >
      <View
        role="tablist"
        style={[
          placement,
          { paddingLeft: insets.left, paddingBottom: insets.bottom, borderColor: colors.line },
        ]}
      >
        {TABS.map(({ route: routeName, name, icon }) => {
          const route = state.routes.find((candidate) => candidate.name === routeName);
          if (!route) return null;
          const selected = route === state.routes[state.index];
          const label = t(`common.tabs.${name}`);
          const open = (): void => {
            // A stack inside the tab listens for this, and goes back to its first screen.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!selected) navigation.navigate(route.name, route.params);
          };
          return (
            <Touchable
              key={name}
              // VoiceOver has no trait for a single tab.
              role={Platform.OS === 'ios' ? 'button' : 'tab'}
              aria-selected={selected}
              label={label}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              testID={`tab-${name}`}
              onPress={open}
              style={[styles.tab, rail && styles.railTab]}
            >
              {selected && (
                <View
                  style={[rail ? styles.railMark : styles.mark, { backgroundColor: colors.accent }]}
                />
              )}
              <Icon name={icon} tone={selected ? 'text' : 'muted'} />
              <Text
                variant="label"
                tone={selected ? 'text' : 'muted'}
                allowFontScaling={false}
                numberOfLines={1}
                style={LABEL}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const MARK = 3;

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: size.line },
  rail: { flex: 1, justifyContent: 'center', borderRightWidth: size.line },
  tab: { flex: 1, minHeight: 52, alignItems: 'center', justifyContent: 'center', borderRadius: 0 },
  railTab: { maxHeight: 88, paddingHorizontal: space.sm },
  mark: { position: 'absolute', top: -size.line, left: space.md, right: space.md, height: MARK },
  railMark: {
    position: 'absolute',
    right: -size.line,
    top: space.md,
    bottom: space.md,
    width: MARK,
  },
});
