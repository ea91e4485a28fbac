from fastapi import APIRouter

from ourela.pricing import supply_router
from ourela.pricing.products import defaults_router
from ourela.pricing.products import router as products_router
from ourela.pricing.spreadsheets import router as spreadsheets_router

router = APIRouter()
# `/supplies/export` and the like must match before `/supplies/{supply_id}`.
router.include_router(spreadsheets_router.router)
router.include_router(supply_router.router)
router.include_router(products_router.router)
router.include_router(defaults_router.router)
