"""Decides which stored song each file is a version of. A title alone identifies no song."""

from collections import defaultdict
from collections.abc import Callable, Hashable, Iterable
from dataclasses import dataclass
from difflib import SequenceMatcher
from pathlib import PurePath
from uuid import UUID

from kvinta.songs.schemas import SongContent

MIN_SIMILARITY_RATIO = 0.8


@dataclass(frozen=True)
class SourceSong:
    path: PurePath
    content: SongContent


@dataclass(frozen=True)
class MatchRule:
    get_key: Callable[[SourceSong], Hashable]
    requires_similar_body: bool = False

    def accepts_pair(self, first: SourceSong, second: SourceSong) -> bool:
        if not self.requires_similar_body:
            return True
        matcher = SequenceMatcher(
            a=first.content.body.split(), b=second.content.body.split(), autojunk=False
        )
        return matcher.ratio() >= MIN_SIMILARITY_RATIO


MATCH_RULES = (
    # An unchanged file, at any path.
    MatchRule(lambda song: song.content.model_dump_json()),
    # An edited file.
    MatchRule(lambda song: (song.path, song.content.title)),
    # A file with a corrected title, but not another song that reuses the path.
    MatchRule(lambda song: song.path, requires_similar_body=True),
    # An edited file in a moved or newly downloaded directory.
    MatchRule(lambda song: (song.path.name, song.content.title), requires_similar_body=True),
)


def match_songs(
    songs: list[SourceSong], stored_songs: dict[UUID, SourceSong]
) -> dict[PurePath, UUID]:
    """Map the paths of `songs` to ids in `stored_songs`, one to one. Earlier rules win."""
    matches: dict[PurePath, UUID] = {}
    unmatched_stored_songs = dict(stored_songs)
    for rule in MATCH_RULES:
        unmatched_songs = (song for song in songs if song.path not in matches)
        for path, song_id in _apply_rule(rule, unmatched_songs, unmatched_stored_songs).items():
            matches[path] = song_id
            del unmatched_stored_songs[song_id]
    return matches


def _apply_rule(
    rule: MatchRule, songs: Iterable[SourceSong], stored_songs: dict[UUID, SourceSong]
) -> dict[PurePath, UUID]:
    ids_by_key: defaultdict[Hashable, list[UUID]] = defaultdict(list)
    for song_id, stored_song in stored_songs.items():
        ids_by_key[rule.get_key(stored_song)].append(song_id)

    matches = {}
    for song in songs:
        candidate_ids = ids_by_key[rule.get_key(song)]
        for song_id in candidate_ids:
            if rule.accepts_pair(song, stored_songs[song_id]):
                matches[song.path] = song_id
                candidate_ids.remove(song_id)
                break
    return matches
