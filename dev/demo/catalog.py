from datetime import timedelta
from io import BytesIO

from PIL import Image

from dev.demo.context import IMAGE_DIRECTORY, DemoContext
from ourela.catalog.models import CatalogItem
from ourela.catalog.service import save_item
from ourela.core.clock import get_now

# Title, category, image and description, newest first.
ITEMS = [
    ("Two-tier veil", "Patterns", "bridal-veil", "A pattern for the classic bride. Cut from 3 m of silk tulle, with a rolled hem and a blusher that falls to the elbow."),
    ("A-line gown", "Patterns", "bridal-dress", "Fits every bride, sizes 34 to 52. A boned bodice and a six-panel skirt, with notes for three fittings."),
    ("Bride’s bouquet", "Templates", "embroidery-hoop", "Embroidery chart in six colours, for a 15 cm hoop. Satin stitch, stem stitch and French knots."),
    ("Bridesmaid pouch", "Kits", "zip-pouch", "A gift to sew in one hour. Lined, with a 20 cm zip and a label for the bride to write on."),
    ("Washed linens", "Fabrics", "fabric-stack", "Four weights from 150 to 280 g/m², and what each is good for."),
    ("Cross-back apron", "Patterns", "linen-apron", "No ties and no buttons. Takes 1.5 m of linen and about an hour."),
    ("Gingham tote", "Kits", "market-tote", "Leather base and riveted handles. A steady seller at markets."),
    ("Price tags", "Templates", "price-tags", "Print twelve to a sheet, with room for care instructions."),
    ("Four-patch cushion", "Patterns", "patchwork-cushion", "Uses up offcuts. For a 45 cm insert, with an envelope back."),
    ("Merino shade card", "Fabrics", "yarn-balls", "Plum, mustard and ten more shades that sit well together."),
]  # fmt: skip
MORE_IMAGES = {
    "Two-tier veil": ["sewing-pattern", "bridal-dress"],
    "A-line gown": ["sewing-pattern"],
    "Cross-back apron": ["fabric-stack"],
}
# The name of each PDF, and the image on its page.
DOWNLOADS = {
    "Two-tier veil": {
        "Veil pattern, A4.pdf": "sewing-pattern",
        "Veil sewing guide.pdf": "bridal-veil",
    },
    "Bride’s bouquet": {"Bouquet chart.pdf": "embroidery-hoop"},
    "Price tags": {"Price tags.pdf": "price-tags"},
}
LINKS = {"Two-tier veil": "https://makers.example/rolled-hem"}


def _build_pdf(stem: str) -> bytes:
    content = BytesIO()
    with Image.open(IMAGE_DIRECTORY / f"{stem}.png") as image:
        image.convert("RGB").save(content, "PDF")
    return content.getvalue()


async def load(demo: DemoContext) -> None:
    for age_in_days, (title, category, image, description) in enumerate(ITEMS):
        item = CatalogItem(
            title=title,
            category=category,
            description=description,
            link_url=LINKS.get(title),
            created_at=get_now() - timedelta(days=age_in_days),
        )
        image_ids = [
            await demo.upload_image(stem, None) for stem in (image, *MORE_IMAGES.get(title, []))
        ]
        download_ids = [
            await demo.upload_file(name, _build_pdf(stem), None)
            for name, stem in DOWNLOADS.get(title, {}).items()
        ]
        await save_item(demo.session, item, image_ids=image_ids, download_ids=download_ids)
