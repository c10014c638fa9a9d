export * from './PaletteButton';
export * from './VisualEditor';
