"""The health check and the page that mailed links open."""

from fastapi import APIRouter, Response
from sqlalchemy import text

from shoredays.mail.messages import read_template
from shoredays.routes.dependencies import Context
from shoredays.schemas.accounts import HealthResponse

LANDING_PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'unsafe-inline'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter()


@router.get("/health")
def get_health(context: Context) -> HealthResponse:
    with context.engine.connect() as connection:
        connection.execute(text("SELECT 1"))
    return HealthResponse(status="ok")


@router.get("/open", include_in_schema=False)
async def get_landing_page() -> Response:
    content = await read_template("open.html")
    return Response(content, media_type="text/html", headers=LANDING_PAGE_HEADERS)


@router.get("/open.js", include_in_schema=False)
async def get_landing_script() -> Response:
    content = await read_template("open.js")
    return Response(content, media_type="text/javascript", headers=LANDING_PAGE_HEADERS)
