from datetime import timedelta
from uuid import uuid4

from offangle.core.context import AppContext
from offangle.moderation.models import ReportReason, TargetType
from offangle.moderation.reports import create_report
from offangle.moderation.schemas import ReportCreate
from offangle.posts.comments import create_comment
from offangle.posts.models import Post
from offangle.posts.schemas import CommentCreate, PostCreate
from offangle.posts.service import create_post, lock_visible_post
from offangle.users.models import User

SAMPLE_AGE = timedelta(days=3)
SAMPLE_REPORTS = [
    (TargetType.POST, "mossheal", ReportReason.CHEATING, "Sent me the same offer in a chat."),
    (TargetType.POST, "Tripwyre", ReportReason.CHEATING, ""),
    (TargetType.POST, "boomcrate", ReportReason.SPAM, "Asks for your game password."),
    (TargetType.COMMENT, "wallflwr", ReportReason.HARASSMENT, "Does this under all my posts."),
    (TargetType.USER, "camshy", ReportReason.SPAM, "Keeps inviting me to groups that sell accounts."),
]


async def seed_reports(context: AppContext, players: dict[str, User]) -> None:
    """Open three cases: an automatically hidden post, a comment and a player."""
    created_at = context.now - SAMPLE_AGE
    async with context.create_session.begin() as session:

        async def publish_post(handle: str, text: str) -> Post:
            author = await session.get_one(User, players[handle].id)
            body = PostCreate(client_id=uuid4(), text=text)
            post_id = await create_post(session, author=author, body=body, now=created_at)
            return await lock_visible_post(session, viewer_id=author.id, post_id=post_id)

        offer = await publish_post("Duskfang", "Iron to Immortal in a week. Send me your login and I do the rest.")
        comment, _ = await create_comment(
            session,
            post=await publish_post("wallflwr", "Finally won a pistol round."),
            author_id=players["hazecall"].id,
            body=CommentCreate(client_id=uuid4(), text="Just uninstall, nobody wants you on their team."),
            now=created_at,
        )
        target_ids = {TargetType.POST: offer.id, TargetType.COMMENT: comment.id, TargetType.USER: offer.author_id}
        for index, (target_type, handle, reason, note) in enumerate(SAMPLE_REPORTS):
            report = ReportCreate(target_type=target_type, target_id=target_ids[target_type], reason=reason, note=note)
            reported_at = context.now - timedelta(hours=len(SAMPLE_REPORTS) - index)
            await create_report(session, reporter_id=players[handle].id, body=report, now=reported_at)
