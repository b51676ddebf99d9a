import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { size, space, useTheme } from '@/components/theme';
import { Column, Icon, Row, Rule, Text, Touchable } from '@/components/ui';
import { useTranslation } from '@/services/i18n';

import type { Tool } from './tools';

export function ToolTile({ id, href, icon, sample }: Tool): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = t(`tools.${id}.name`);
  const summary = t(`tools.${id}.summary`);
  return (
    <Touchable
      label={`${name}. ${summary}`}
      testID={`tool-${id}`}
      onPress={() => router.navigate(href)}
      style={[styles.tile, { borderColor: colors.line, backgroundColor: colors.surface }]}
    >
      <Column $gap="xs" style={styles.body}>
        <Icon name={icon} size={32} />
        <Text variant="heading">{name}</Text>
        <Text variant="small" tone="muted">
          {summary}
        </Text>
      </Column>
      <Rule />
      <Row style={styles.sample}>
        <Text variant="numberSmall" tone="muted" numberOfLines={1}>
          {sample}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderWidth: size.line },
  body: { flexGrow: 1, padding: space.md },
  sample: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
