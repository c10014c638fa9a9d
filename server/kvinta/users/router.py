from fastapi import APIRouter, status

from kvinta.auth.dependencies import CurrentUser
from kvinta.database import SessionDependency
from kvinta.users import service
from kvinta.users.schemas import User, UserUpdate

router = APIRouter(prefix="/users", tags=["users"])


@router.get("/me")
def get_current_user(user: CurrentUser) -> User:
    return User.model_validate(user)


@router.patch("/me")
def update_current_user(session: SessionDependency, user: CurrentUser, body: UserUpdate) -> User:
    service.update_user(session, user, body)
    return User.model_validate(user)


@router.delete("/me", status_code=status.HTTP_204_NO_CONTENT)
def delete_current_user(session: SessionDependency, user: CurrentUser) -> None:
    """Deletes the user's own data and revokes their tokens. Band content stays."""
    service.delete_user(session, user.id)
