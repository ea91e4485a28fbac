"""The one stylesheet, joined from `styles/` in file name order."""

from hashlib import sha256
from pathlib import Path

from fastapi import APIRouter, Response

STYLES_DIRECTORY = Path(__file__).parent / "styles"
STYLESHEET = "\n".join(path.read_text("utf-8") for path in sorted(STYLES_DIRECTORY.glob("*.css")))
STYLESHEET_URL = f"/styles.css?version={sha256(STYLESHEET.encode()).hexdigest()[:12]}"

router = APIRouter()


@router.get("/styles.css")
async def get_stylesheet() -> Response:
    headers = {"Cache-Control": "public, max-age=31536000, immutable"}
    return Response(STYLESHEET, media_type="text/css", headers=headers)
