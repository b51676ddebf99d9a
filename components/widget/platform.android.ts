import { createElement } from 'react';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { currentLocale, loadSettings, useSettings } from '@/services/settings';
import type { NumberStyle } from '@/utils/format';

import { AndroidWidget } from './AndroidWidget';
import { layOut } from './layout';
import { WIDGET_NAME } from './name';
import { readSnapshot } from './snapshot';

/**
 * While the app is held sideways, Android reports the width that the widget has on a sideways home
 * screen. An upright one would crop that picture, and a number with it.
 */
function uprightWidth({ width, screenInfo }: WidgetInfo): number {
  return Math.floor(width * Math.min(1, screenInfo.screenHeightDp / screenInfo.screenWidthDp));
}

async function draw(info: WidgetInfo, style: NumberStyle): Promise<WidgetRepresentation> {
  const width = uprightWidth(info);
  const layout = layOut(await readSnapshot(style), width, info.height);
  return {
    light: createElement(AndroidWidget, { layout, width, scheme: 'light' }),
    dark: createElement(AndroidWidget, { layout, width, scheme: 'dark' }),
  };
}

/** Android runs this task when a widget is added or resized, and at boot, often with no screen. */
export function registerWidget(): void {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    if (!useSettings.getState().loaded) await loadSettings();
    const { groupDigits } = useSettings.getState();
    renderWidget(await draw(widgetInfo, { locale: currentLocale(), groupDigits }));
  });
}

export function refreshWidget(style: NumberStyle): Promise<void> {
  return requestWidgetUpdate({
    widgetName: WIDGET_NAME,
    renderWidget: (info) => draw(info, style),
  });
}
