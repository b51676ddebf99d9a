import 'expo-router/entry';

import { registerWidget } from '@/components/widget/platform';

// Here and not in a layout: Android draws the widget without loading any route.
registerWidget();
