export const collatz = {
  start: 'Start value',
  hint: 'A whole number from 1 up, or an expression',
  run: 'Follow the path',
  intro: {
    title: 'Does it always reach 1?',
    message:
      'Halve an even number; triple an odd one and add 1. Repeat. Nobody has found a start that never reaches 1.',
  },
  path: 'Path',
  logScale: 'Log scale',
  stepAxis: 'step',
  valueAxis: 'value',
  chart:
    'Chart of the value from step 0 to step {{steps, grouped}}, highest at step {{peakStep, grouped}}',
  position: 'Step {{step, grouped}} of {{steps, grouped}}',
  play: 'Play',
  pause: 'Pause',
  speed: 'Speed',
  steps: 'Steps',
  peak: 'Peak',
  peakAt: 'Peak, at step {{step, grouped}}',
  peakSoFarAt: 'Peak before the stop, at step {{step, grouped}}',
  reached_one: 'Reaches 1 in {{count, grouped}} step',
  reached_other: 'Reaches 1 in {{count, grouped}} steps',
  stopped: 'Stopped at the limit of {{count, grouped}} steps, before reaching 1.',
};
