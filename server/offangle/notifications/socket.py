from offangle.notifications.schemas import NotificationsChangedEvent
from offangle.realtime.features import SocketFeature

SOCKET_FEATURE = SocketFeature(events=[NotificationsChangedEvent])
