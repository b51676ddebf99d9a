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

async function draw(info: WidgetInfo, style: NumberStyle): Promise<WidgetRepresentation> {
  const layout = layOut(await readSnapshot(style), info.width, info.height);
  return {
    light: createElement(AndroidWidget, { layout, scheme: 'light' }),
    dark: createElement(AndroidWidget, { layout, scheme: 'dark' }),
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
