from fastapi import APIRouter

from ourela.auth.dependencies import CurrentCaller
from ourela.contacts.links import find_client_links
from ourela.contacts.regions import find_region
from ourela.contacts.schemas import ContactLinksRequest, ContactLinksResponse

router = APIRouter(tags=["contacts"])


@router.post("/contact-links")
async def find_contact_links(
    caller: CurrentCaller, body: ContactLinksRequest
) -> ContactLinksResponse:
    """Stores nothing. It is a POST so that a client's contact stays out of URLs."""
    region = find_region(time_zone=caller.time_zone, locale=caller.locale)
    return ContactLinksResponse(items=find_client_links(body.contact, region))
