"""Every feature that adds frames, events or handlers to the WebSocket. Handlers run in this order."""

from offangle.billing.socket import SOCKET_FEATURE as BILLING_FEATURE
from offangle.conversations.socket import SOCKET_FEATURE as CONVERSATIONS_FEATURE
from offangle.notifications.socket import SOCKET_FEATURE as NOTIFICATIONS_FEATURE
from offangle.rooms.socket import SOCKET_FEATURE as ROOMS_FEATURE
from offangle.voice.socket import SOCKET_FEATURE as VOICE_FEATURE

SOCKET_FEATURES = [CONVERSATIONS_FEATURE, NOTIFICATIONS_FEATURE, ROOMS_FEATURE, VOICE_FEATURE, BILLING_FEATURE]
