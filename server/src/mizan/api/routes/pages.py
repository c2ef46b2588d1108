"""The public HTML pages that the app and the app stores link to."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from mizan.api.dependencies import Context
from mizan.core.settings import Settings
from mizan.models.enums import Locale

router = APIRouter(tags=["pages"], default_response_class=HTMLResponse)

TEMPLATES = Environment(loader=PackageLoader("mizan", "pages"), autoescape=True, undefined=StrictUndefined)
HEADERS = {
    "Cache-Control": "public, max-age=3600",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
}


def render_page(name: str, locale: Locale, settings: Settings) -> HTMLResponse:
    html = TEMPLATES.get_template(f"{locale}/{name}.html").render(
        page_name=name,
        locale=locale,
        operator_name=settings.operator_name,
        support_email=settings.support_email,
    )
    return HTMLResponse(html, headers=HEADERS)


@router.get("/terms")
async def get_terms_page(context: Context, lang: Locale = Locale.AR) -> HTMLResponse:
    return render_page("terms", lang, context.settings)


@router.get("/privacy")
async def get_privacy_page(context: Context, lang: Locale = Locale.AR) -> HTMLResponse:
    return render_page("privacy", lang, context.settings)


@router.get("/support")
async def get_support_page(context: Context, lang: Locale = Locale.AR) -> HTMLResponse:
    return render_page("support", lang, context.settings)


@router.get("/account-deletion")
async def get_account_deletion_page(context: Context, lang: Locale = Locale.AR) -> HTMLResponse:
    return render_page("account-deletion", lang, context.settings)
