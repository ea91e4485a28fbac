from datetime import timedelta

from dev.demo.context import DemoContext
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


async def load(demo: DemoContext) -> None:
    for age_in_days, (title, category, image, description) in enumerate(ITEMS):
        item = CatalogItem(
            title=title,
            category=category,
            description=description,
            image_id=await demo.upload_image(image, None),
            created_at=get_now() - timedelta(days=age_in_days),
        )
        await save_item(demo.session, item)
