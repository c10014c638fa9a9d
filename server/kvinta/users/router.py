from fastapi import APIRouter

from kvinta.auth.dependencies import CurrentUser
from kvinta.users import service
from kvinta.users.schemas import User, UserUpdate

router = APIRouter(prefix="/users", tags=["users"])


@router.get("/me")
def get_current_user(user: CurrentUser) -> User:
    return User.model_validate(user)


@router.patch("/me")
def update_current_user(user: CurrentUser, body: UserUpdate) -> User:
    service.update_user(user, body)
    return User.model_validate(user)
