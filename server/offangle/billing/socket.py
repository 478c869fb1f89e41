from offangle.billing.schemas import BillingChangedEvent
from offangle.realtime.features import SocketFeature

SOCKET_FEATURE = SocketFeature(events=[BillingChangedEvent])
