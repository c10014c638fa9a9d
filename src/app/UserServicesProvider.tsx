import type { Context, PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { AccountContext } from '../features/auth';
import { MembersContext } from '../features/bandAdmin';
import { ActiveBandContext, BandsContext, getActiveBand } from '../features/bands';
import { ChartPreferencesContext } from '../features/chartView';
import { DownloadsContext } from '../features/downloads';
import { DraftsContext } from '../features/editor';
import { FootControllerContext } from '../features/footController';
import { FoldersContext } from '../features/library';
import { LiveContext } from '../features/live';
import { MetronomeContext } from '../features/metronome';
import { MixerContext } from '../features/mixer';
import { NotesContext } from '../features/notes';
import { PlaylistDraftsContext } from '../features/playlistEditor';
import { PlaylistsContext } from '../features/playlists';
import { SongsContext } from '../features/songs';
import { SyncContext } from '../features/syncStatus';
import { TimersContext } from '../features/timers';
import type { UserServices } from './createUserServices';

type WrapChildren = (children: ReactNode) => ReactElement;

function bindContext<Value>(Provider: Context<Value>, value: NoInfer<Value>): WrapChildren {
  return children => <Provider value={value}>{children}</Provider>;
}

/** Gives each feature its service through the feature's own context. */
export function UserServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: UserServices }>): ReactNode {
  const activeBand = useStore(services.bands.store, useShallow(getActiveBand));
  const wrappers = [
    bindContext(AccountContext, services.account),
    bindContext(ActiveBandContext, activeBand ?? null),
    bindContext(BandsContext, services.bands),
    bindContext(ChartPreferencesContext, services.chartPreferences),
    bindContext(DownloadsContext, services.downloads),
    bindContext(DraftsContext, services.drafts),
    bindContext(FoldersContext, services.folders),
    bindContext(LiveContext, services.live),
    bindContext(MembersContext, services.members),
    bindContext(NotesContext, services.notes),
    bindContext(PlaylistDraftsContext, services.playlistDrafts),
    bindContext(PlaylistsContext, services.playlists),
    bindContext(SongsContext, services.songs),
    bindContext(SyncContext, services.sync),
    bindContext(FootControllerContext, services.stageTools.footController),
    bindContext(MetronomeContext, services.stageTools.metronome),
    bindContext(MixerContext, services.stageTools.mixer),
    bindContext(TimersContext, services.stageTools.timers),
  ];
  return wrappers.reduce<ReactNode>((content, wrapChildren) => wrapChildren(content), children);
}
