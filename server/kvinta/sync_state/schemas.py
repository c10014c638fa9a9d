from kvinta.schemas import ApiSchema
from kvinta.users.schemas import User


class SyncState(ApiSchema):
    user: User
    notes_digest: str
    folders_digest: str
    shared_revision: int
