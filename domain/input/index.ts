export * from './dateSchemas';
export * from './errorCodes';
export * from './numberSchemas';
export * from './parseAmountInput';
export * from './textSchemas';
