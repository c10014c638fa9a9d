import auth from './auth.json';
import bandAdmin from './bandAdmin.json';
import bands from './bands.json';
import chartView from './chartView.json';
import common from './common.json';
import downloads from './downloads.json';
import editor from './editor.json';
import errors from './errors.json';
import footController from './footController.json';
import library from './library.json';
import live from './live.json';
import metronome from './metronome.json';
import mixer from './mixer.json';
import notes from './notes.json';
import pendingChanges from './pendingChanges.json';
import playlists from './playlists.json';
import settings from './settings.json';
import songs from './songs.json';
import timers from './timers.json';
import visualEditor from './visualEditor.json';

export const en = {
  auth,
  bandAdmin,
  bands,
  chartView,
  common,
  downloads,
  editor,
  errors,
  footController,
  library,
  live,
  metronome,
  mixer,
  notes,
  pendingChanges,
  playlists,
  settings,
  songs,
  timers,
  visualEditor,
};
