import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Collapsible from 'react-native-collapsible';

import { space } from '@/components/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useReducedMotion } from './useReducedMotion';

export interface DisclosureProps {
  title: string;
  spokenLabel?: string;
  keepCase?: boolean;
  testID?: string;
  children: ReactNode;
}

const UNFOLD_MS = 160;

/** Starts closed. Its children are mounted only while it is open. */
export function Disclosure({
  title,
  spokenLabel = title,
  keepCase,
  testID,
  children,
}: DisclosureProps): ReactElement {
  const [open, setOpen] = useState(false);
  const reducedMotion = useReducedMotion();
  return (
    <View>
      <Touchable
        label={spokenLabel}
        aria-expanded={open}
        testID={testID}
        onPress={() => setOpen(!open)}
        style={styles.header}
      >
        <Icon name={open ? 'minus-box-outline' : 'plus-box-outline'} tone="muted" size={20} />
        <Text variant="label" keepCase={keepCase} style={styles.title}>
          {title}
        </Text>
      </Touchable>
      <Collapsible collapsed={!open} duration={reducedMotion ? 0 : UNFOLD_MS}>
        {open && <View style={styles.body}>{children}</View>}
      </Collapsible>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  body: { gap: space.md, paddingBottom: space.sm },
});
