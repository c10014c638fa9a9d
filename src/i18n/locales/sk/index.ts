import auth from './auth.json';
import bandAdmin from './bandAdmin.json';
import bands from './bands.json';
import chartView from './chartView.json';
import common from './common.json';
import editor from './editor.json';
import errors from './errors.json';
import settings from './settings.json';
import songs from './songs.json';

export const sk = {
  auth,
  bandAdmin,
  bands,
  chartView,
  common,
  editor,
  errors,
  settings,
  songs,
};
