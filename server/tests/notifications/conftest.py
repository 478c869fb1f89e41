import pytest

from offangle.notifications.models import NotificationType
from offangle.notifications.service import create_notifications, deliver_notifications


class RecordingPushSender:
    def __init__(self):
        self.deliveries = []
        self.unregistered_tokens = set()

    async def send_message(self, device_tokens, message):
        self.deliveries += [(token, message) for token in device_tokens]
        return self.unregistered_tokens.intersection(device_tokens)

    @property
    def tokens(self):
        return sorted(token for token, _ in self.deliveries)


@pytest.fixture
def push_sender():
    return RecordingPushSender()


@pytest.fixture
def services(services, push_sender):
    services.push_sender = push_sender
    return services


@pytest.fixture
async def actor(create_player):
    return await create_player(handle="nova")


@pytest.fixture
def notify(context, actor):
    """Returns a function that creates and delivers a notification, by default a follow by `actor`."""

    async def notify(recipient, notification_type=NotificationType.FOLLOW, **arguments):
        async with context.create_session.begin() as session:
            notifications = await create_notifications(
                session,
                notification_type,
                **{"recipient_ids": [recipient.user.id], "actor_id": actor.user.id, "now": context.now} | arguments,
            )
        await deliver_notifications(context, notifications)

    return notify
