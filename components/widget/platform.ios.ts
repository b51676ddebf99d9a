import { createURL } from 'expo-linking';
import { createWidget, type Widget } from 'expo-widgets';

import { palettes } from '@/components/theme/tokens';
import type { NumberStyle } from '@/utils/format';

import { IosWidget, type IosWidgetProps } from './IosWidget';
import { layOut, NOTE_SIZE, PADDING } from './layout';
import { WIDGET_NAME } from './name';
import { readSnapshot } from './snapshot';

/** The sizes on a 375-point iPhone. Where a widget is smaller, SwiftUI scales its text down. */
const SIDE = 148;
const MEDIUM_WIDTH = 321;

let widget: Widget<IosWidgetProps>;

/** Hands the widget's source to the extension, through the app group. */
export function registerWidget(): void {
  widget = createWidget(WIDGET_NAME, IosWidget);
}

export async function refreshWidget(style: NumberStyle): Promise<void> {
  const snapshot = await readSnapshot(style);
  widget.updateSnapshot({
    content: {
      small: layOut(snapshot, SIDE, SIDE),
      medium: layOut(snapshot, MEDIUM_WIDTH, SIDE),
      palettes,
      margin: PADDING,
      noteSize: NOTE_SIZE,
      url: createURL('/'),
    },
  });
}
