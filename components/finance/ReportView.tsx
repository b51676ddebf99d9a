import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MainFigure } from '@/components/number';
import { Column, Notice, NumberTable, Row, Rule, Sheet, Text } from '@/components/ui';
import { useTranslation } from '@/services/i18n';

import type { Report } from './reports';

export function ReportView({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const [main, ...others] = report.figures;
  return (
    <>
      <Sheet title={t('number.spoken.result')} testID="finance-result">
        <Text variant="small" tone="muted" testID="finance-terms">
          {report.terms}
        </Text>
        <Column accessible>
          <Text variant="label" tone="muted">
            {main.label}
          </Text>
          <MainFigure text={main.text} testID={`finance-${main.id}`} />
        </Column>
        <Rule />
        {others.map(({ id, label, text }) => (
          <Row key={id} accessible $wrap $gap="xs" $justify="space-between">
            <Text variant="label" tone="muted">
              {label}
            </Text>
            <Text selectable variant="number" testID={`finance-${id}`} style={styles.figure}>
              {text}
            </Text>
          </Row>
        ))}
      </Sheet>
      {report.note && <Notice message={report.note} testID="finance-note" />}
      <Column $gap="xs">
        <Text variant="heading" level={2}>
          {report.table.label}
        </Text>
        <NumberTable {...report.table} testID="finance-table" />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ figure: { maxWidth: '100%' } });
