import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { announce } from '@/services/device/announce';

import { ScanPage } from './ScanPage';

/** A page that says why there is no expression, aloud too, and what to do about it. */
export function Setback(props: EmptyStateProps): ReactElement {
  useEffect(() => announce(props.title), [props.title]);
  return (
    <ScanPage scroll={false}>
      <ScrollView contentContainerStyle={styles.grow}>
        <EmptyState {...props} />
      </ScrollView>
    </ScanPage>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
