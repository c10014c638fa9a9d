export * from './AppError';
export * from './createI18n';
export * from './dates';
export * from './languages';
export * from './useLanguage';
