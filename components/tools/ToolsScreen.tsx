import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { size, space, useTheme } from '@/components/theme';
import { Screen } from '@/components/ui';
import { useTranslation } from '@/services/i18n';

import { TOOLS } from './tools';
import { ToolTile } from './ToolTile';

/** With its share of the margins, at normal text size. */
const NARROWEST_TILE = 160;
const MOST_COLUMNS = 3;

export function ToolsScreen(): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const width = Math.min(useWindowDimensions().width, size.content);
  const fitting = Math.floor(width / (NARROWEST_TILE * fontScale));
  const columns = Math.max(1, Math.min(fitting, MOST_COLUMNS));
  return (
    <Screen title={t('tools.title')}>
      <View role="list" style={styles.grid}>
        {TOOLS.map((tool) => (
          <View key={tool.id} role="listitem" style={[styles.cell, { width: `${100 / columns}%` }]}>
            <ToolTile {...tool} />
          </View>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
});
