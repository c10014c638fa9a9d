export { startServerAndPreview as default } from './preview';
