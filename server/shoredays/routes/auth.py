from fastapi import APIRouter, BackgroundTasks, Response

from shoredays.accounts import sessions, users
from shoredays.accounts.codes import send_code
from shoredays.accounts.rate_limits import Action, enforce_rate_limit
from shoredays.mail.messages import CodePurpose
from shoredays.routes.dependencies import PASSWORD_SLOT, Claims, ClientHost, Context
from shoredays.routes.error_handlers import describe_error_responses
from shoredays.schemas.accounts import (
    AccountDetails,
    EmailConfirmRequest,
    EmailRequest,
    LoginRequest,
    MagicConfirmRequest,
    RefreshRequest,
    ResetConfirmRequest,
    SignupRequest,
    TokenResponse,
)

router = APIRouter(prefix="/auth", responses=describe_error_responses(400, 401, 422, 429))


@router.post("/signup", dependencies=[PASSWORD_SLOT], responses=describe_error_responses(409))
def sign_up(
    body: SignupRequest, context: Context, client_host: ClientHost, tasks: BackgroundTasks
) -> TokenResponse:
    enforce_rate_limit(context, Action.MAIL, client_host, body.email)
    tokens = users.create_user(context, body.email, body.password)
    tasks.add_task(send_code, context, body.email, CodePurpose.CONFIRM)
    return tokens


@router.post("/login", dependencies=[PASSWORD_SLOT])
def log_in(body: LoginRequest, context: Context, client_host: ClientHost) -> TokenResponse:
    enforce_rate_limit(context, Action.LOGIN, client_host, body.email)
    return users.sign_in_with_password(context, body.email, body.password)


@router.post("/refresh")
def refresh_tokens(body: RefreshRequest, context: Context) -> TokenResponse:
    return sessions.refresh_session(context, body.refresh_token)


@router.post("/logout", status_code=204)
def log_out(body: RefreshRequest, context: Context) -> None:
    sessions.revoke_session(context, body.refresh_token)


@router.post("/magic", status_code=202, response_class=Response)
def request_magic_code(
    body: EmailRequest, context: Context, client_host: ClientHost, tasks: BackgroundTasks
) -> None:
    enforce_rate_limit(context, Action.MAIL, client_host, body.email)
    tasks.add_task(send_code, context, body.email, CodePurpose.MAGIC)


@router.post("/magic/confirm")
def confirm_magic_code(
    body: MagicConfirmRequest, context: Context, client_host: ClientHost
) -> TokenResponse:
    enforce_rate_limit(context, Action.LOGIN, client_host)
    return users.sign_in_with_code(context, body.email, body.code)


@router.post("/reset", status_code=202, response_class=Response)
def request_reset_code(
    body: EmailRequest, context: Context, client_host: ClientHost, tasks: BackgroundTasks
) -> None:
    enforce_rate_limit(context, Action.MAIL, client_host, body.email)
    tasks.add_task(send_code, context, body.email, CodePurpose.RESET)


@router.post("/reset/confirm", dependencies=[PASSWORD_SLOT])
def reset_password(
    body: ResetConfirmRequest, context: Context, client_host: ClientHost
) -> TokenResponse:
    enforce_rate_limit(context, Action.LOGIN, client_host)
    return users.replace_password(context, body.email, body.code, body.password)


@router.post("/email/resend", status_code=202, response_class=Response)
def resend_confirmation_code(
    claims: Claims, context: Context, client_host: ClientHost, tasks: BackgroundTasks
) -> None:
    account = users.get_account_details(context, claims)
    if not account.email_confirmed:
        enforce_rate_limit(context, Action.MAIL, client_host, account.email)
        tasks.add_task(send_code, context, account.email, CodePurpose.CONFIRM)


@router.post("/email/confirm")
def confirm_email(body: EmailConfirmRequest, claims: Claims, context: Context) -> AccountDetails:
    return users.confirm_address(context, claims, body.code)
