import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** A tool opened by a link has the hub beneath it. */
export const unstable_settings = { anchor: 'index' };

export default function ToolsLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
