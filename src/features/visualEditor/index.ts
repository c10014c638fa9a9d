export * from './palette/PaletteButton';
export * from './VisualEditor';
