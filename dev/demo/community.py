"""Six channels and three direct chats, as marina finds them in the morning."""

from dataclasses import dataclass
from datetime import timedelta
from io import BytesIO
from typing import Any
from uuid import UUID

from PIL import Image
from sqlmodel import select

from dev.demo.context import IMAGE_DIRECTORY, DemoContext
from ourela.catalog.models import CatalogItem
from ourela.community.chat.channels import open_direct_channel
from ourela.community.chat.frames import MessageSendFrame
from ourela.community.chat.group_channels import save_group_channel
from ourela.community.chat.messages import set_reaction
from ourela.community.chat.models import Channel, ChannelType, Message, Reaction
from ourela.community.chat.pins import set_pinned
from ourela.community.chat.posting_rules import MESSAGE_LIMIT
from ourela.community.chat.read_markers import ReadReport, mark_channel_read
from ourela.community.chat.saved_messages import save_message
from ourela.community.chat.sending import send_message
from ourela.community.moderation.models import ReportReason
from ourela.community.moderation.reports import create_report, remove_message_as_moderator
from ourela.community.moderation.schemas import ReportCreate
from ourela.core.clock import get_now
from ourela.plans.models import Plan

HOUR = 60
DAY = 24 * HOUR
# A synthesized hum.
VOICE_PATH = IMAGE_DIRECTORY.parent / "voice-message.m4a"


@dataclass
class Conversation:
    demo: DemoContext
    channel_id: UUID

    async def post_message(
        self,
        username: str,
        age_minutes: int,
        text: str | None = None,
        *,
        photo: str | None = None,
        document: str | None = None,
        has_voice: bool = False,
        catalog_item_id: UUID | None = None,
        reply_to: Message | None = None,
    ) -> Message:
        session, sender = self.demo.session, self.demo.callers[username]
        frame = MessageSendFrame(
            channel_id=self.channel_id, text=text, reply_to_id=reply_to.id if reply_to else None
        )
        frame.catalog_item_id = catalog_item_id
        if has_voice:
            frame.attachment_id = await self.demo.upload_file(
                VOICE_PATH.name, VOICE_PATH.read_bytes(), sender
            )
        if photo:
            frame.attachment_id = await self.demo.upload_image(photo, sender)
        if document:
            frame.attachment_id = await self.demo.upload_file(document, build_pdf(), sender)
        await MESSAGE_LIMIT.reset(session, sender.id)
        response, _ = await send_message(session, sender, frame)
        await MESSAGE_LIMIT.reset(session, sender.id)
        message = await session.get_one(Message, response.id)
        message.created_at = get_now() - timedelta(minutes=age_minutes)
        return message

    async def add_reactions(self, message: Message, **reactions: Reaction) -> None:
        for username, reaction in reactions.items():
            member_id = self.demo.callers[username].id
            await set_reaction(
                self.demo.session, member_id=member_id, message_id=message.id, reaction=reaction
            )

    async def mark_read(self) -> None:
        member_id = self.demo.callers["marina"].id
        await mark_channel_read(self.demo.session, self.channel_id, [ReadReport(member_id)])


def build_pdf() -> bytes:
    content = BytesIO()
    Image.open(IMAGE_DIRECTORY / "sewing-pattern.png").convert("RGB").save(content, "PDF")
    return content.getvalue()


async def create_channel(
    demo: DemoContext, name: str, about: str, image: str, **limits: Any
) -> Conversation:
    image_id = await demo.upload_image(image, None)
    channel = Channel(
        type=ChannelType.GROUP, name=name, description=about, image_id=image_id, **limits
    )
    await save_group_channel(demo.session, channel)
    return Conversation(demo, channel.id)


async def create_direct_chat(demo: DemoContext, username: str) -> Conversation:
    channel_id = await open_direct_channel(
        demo.session, member_id=demo.callers["marina"].id, peer_id=demo.callers[username].id
    )
    return Conversation(demo, channel_id)


async def load_bridal_makers(demo: DemoContext) -> None:
    chat = await create_channel(demo, "Bridal makers", "Gowns, veils and fittings.", "bridal-dress")
    await chat.post_message(
        "tereza", DAY + 50, "How many fittings do you book for a made-to-measure gown?"
    )
    await chat.post_message("ines", DAY + 41, "Three: the toile, the first fitting and the hem.")
    tip = await chat.post_message("ines", DAY + 40, "Ask her to bring the shoes to the second one.")
    await chat.add_reactions(tip, tereza=Reaction.THANKS, marina=Reaction.IDEA, paula=Reaction.IDEA)
    await save_message(demo.session, member_id=demo.callers["marina"].id, message_id=tip.id)
    await set_pinned(demo.session, demo.callers["ines"], message_id=tip.id, is_pinned=True)
    await chat.post_message(
        "marina", 3 * HOUR, "Which length would you choose?", photo="bridal-veil"
    )
    await chat.post_message("marina", 3 * HOUR, photo="bridal-dress")
    await chat.post_message("tereza", 3 * HOUR - 6, has_voice=True)
    pattern_id = (
        await demo.session.exec(select(CatalogItem.id).filter_by(title="Two-tier veil"))
    ).one()
    await chat.post_message(
        "ines", 3 * HOUR - 11, "This is the pattern I used.", catalog_item_id=pattern_id
    )
    veil = await chat.post_message("marina", 21, "Helena’s veil, nearly done!", photo="bridal-veil")
    await chat.add_reactions(veil, paula=Reaction.LOVE, tereza=Reaction.LOVE)
    await chat.post_message("paula", 15, document="rolled-hem-guide.pdf")
    advertisement = await chat.post_message(
        "tereza", 12, "Selling my old overlocker, ask me for a price."
    )
    await remove_message_as_moderator(demo.session, demo.callers["ines"], advertisement)
    await chat.mark_read()
    await chat.post_message("ines", 3, "@marina which tulle is that?", reply_to=veil)


async def load_other_channels(demo: DemoContext) -> None:
    chat = await create_channel(demo, "Pricing help", "What to charge, and why.", "price-tags")
    await chat.post_message("marina", 2 * HOUR, "Do you count offcuts in the material cost?")
    await chat.mark_read()
    await chat.post_message("paula", 35, "Always. Linen shrinks in the first wash, too.")
    await chat.post_message("tereza", 29, "I add 10% for waste")

    chat = await create_channel(demo, "Suppliers", "Mills, shops and group orders.", "fabric-stack")
    offer = await chat.post_message(
        "tereza", 2 * DAY, "Half-price thread at https://threads.example/sale"
    )
    report = ReportCreate(message_id=offer.id, reason=ReportReason.SPAM, note="Is this an advert?")
    await create_report(demo.session, demo.callers["paula"].id, report)
    await chat.post_message("paula", DAY + 3 * HOUR, document="linen-mills.pdf")
    await chat.mark_read()

    chat = await create_channel(demo, "Show your work", "Fresh off the table.", "embroidery-hoop")
    cushion = await chat.post_message(
        "paula", 3 * DAY, "All from scraps", photo="patchwork-cushion"
    )
    await chat.add_reactions(cushion, marina=Reaction.LOVE, ines=Reaction.CELEBRATE)
    await chat.post_message(
        "tereza", 2 * DAY + 5 * HOUR, "For Saturday’s market", photo="market-tote"
    )
    await chat.post_message("marina", 2 * DAY, photo="embroidery-hoop")
    await chat.mark_read()


async def load_restricted_channels(demo: DemoContext) -> None:
    chat = await create_channel(
        demo, "From the team", "What is new here.", "thread-spools", is_read_only=True
    )
    await chat.post_message("ines", 6 * DAY, "Welcome! Say hello in Show your work.")
    await chat.mark_read()

    plan_ids = list(await demo.session.exec(select(Plan.id).filter_by(name="Master")))
    chat = await create_channel(
        demo, "Master circle", "Questions about the courses.", "yarn-balls", plan_ids=plan_ids
    )
    await chat.post_message("ines", 7 * DAY, "Bring your questions about any lesson here.")
    await chat.mark_read()


async def load_direct_chats(demo: DemoContext) -> None:
    chat = await create_direct_chat(demo, "ines")
    await chat.post_message("ines", 5 * DAY, "Your hoop would make a lovely catalog piece.")
    await chat.mark_read()

    chat = await create_direct_chat(demo, "paula")
    await chat.post_message("paula", 4 * DAY + 9, "We have the two stalls by the entrance.")
    await chat.post_message("marina", 4 * DAY, "See you at the fair!")
    await chat.mark_read()

    chat = await create_direct_chat(demo, "tereza")
    await chat.post_message("tereza", 48, "I loved your linen apron.")
    await chat.post_message("tereza", 47, "Could you send the pattern?")


async def load(demo: DemoContext) -> None:
    await load_bridal_makers(demo)
    await load_other_channels(demo)
    await load_restricted_channels(demo)
    await load_direct_chats(demo)
