import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { CoveredEdge } from '@/components/ui';

import { TabBar } from './TabBar';

/** Tabs along the bottom, or in a rail at the side where height is scarce. */
export function TabsLayout(): ReactElement {
  const { width, height } = useWindowDimensions();
  const edge = width > height ? 'left' : 'bottom';
  return (
    <CoveredEdge value={edge}>
      <Tabs
        screenOptions={{ headerShown: false, tabBarPosition: edge }}
        tabBar={(props) => <TabBar {...props} rail={edge === 'left'} />}
      >
        <Tabs.Screen name="index" />
      </Tabs>
    </CoveredEdge>
  );
}
