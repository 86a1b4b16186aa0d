export * from './device';
export * from './projections';
export * from './records';
