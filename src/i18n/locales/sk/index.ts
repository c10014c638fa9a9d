import auth from './auth.json';
import bands from './bands.json';
import chartView from './chartView.json';
import common from './common.json';
import editor from './editor.json';
import errors from './errors.json';
import songs from './songs.json';

export const sk = {
  auth,
  bands,
  chartView,
  common,
  editor,
  errors,
  songs,
};
