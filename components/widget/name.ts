/** The widget's name in scripts/plugins/with-widget.js, on both platforms. */
export const WIDGET_NAME = 'LatestCalculation';
