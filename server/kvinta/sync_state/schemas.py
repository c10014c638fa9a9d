from kvinta.schemas import ApiSchema


class SyncState(ApiSchema):
    notes_digest: str
    folders_digest: str
    shared_revision: int
