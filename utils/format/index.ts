export * from './digits';
export * from './fit';
export * from './money';
export * from './pieces';
export * from './rows';
export * from './scroll-map';
export * from './spoken';
export * from './value-layout';
