from fastapi import APIRouter

from shoredays.accounts import push_tokens, users
from shoredays.routes.dependencies import Claims, Context
from shoredays.routes.error_handlers import describe_error_responses
from shoredays.schemas.accounts import AccountDetails, PushTokenRegistration, PushTokenRemoval

router = APIRouter(responses=describe_error_responses(401))


@router.get("/account")
def get_account(claims: Claims, context: Context) -> AccountDetails:
    return users.get_account_details(context, claims)


@router.delete("/account", status_code=204)
def delete_account(claims: Claims, context: Context) -> None:
    users.delete_user(context, claims)


@router.put("/push-token", status_code=204, responses=describe_error_responses(400, 422))
def register_push_token(body: PushTokenRegistration, claims: Claims, context: Context) -> None:
    push_tokens.save_push_token(context, claims, body.token, body.platform)


@router.delete("/push-token", status_code=204, responses=describe_error_responses(400, 422))
def unregister_push_token(body: PushTokenRemoval, claims: Claims, context: Context) -> None:
    push_tokens.delete_push_token(context, claims, body.token)
