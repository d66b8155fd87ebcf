from fastapi import APIRouter

from shoredays.routes.dependencies import Claims, Context
from shoredays.routes.error_handlers import describe_error_responses
from shoredays.schemas.fields import Cursor
from shoredays.schemas.sync import PullResponse, PushRequest, PushResponse
from shoredays.sync.pull import read_changes
from shoredays.sync.push import write_changes

router = APIRouter(responses=describe_error_responses(401, 422))


@router.get("/sync")
def pull_records(claims: Claims, context: Context, since: Cursor | None = None) -> PullResponse:
    return read_changes(context, claims, since)


@router.post("/sync", responses=describe_error_responses(400))
def push_records(body: PushRequest, claims: Claims, context: Context) -> PushResponse:
    return write_changes(context, claims, body)
