from dev.billing.fake import FakePurchaseVerifier
from dev.provider.fake import FakeGameProvider
from dev.push.fake import FakePushSender
from dev.settings import DevelopmentEnvironment
from offangle.core.clock import SystemClock
from offangle.core.context import Services, create_redis
from offangle.core.jobs import CeleryJobQueue
from offangle.voice.janus import JanusRelay


def create_fake_services(environment: DevelopmentEnvironment) -> Services:
    redis = create_redis(environment.redis_url)
    return Services(
        job_queue=CeleryJobQueue(environment.redis_url),
        game_provider=FakeGameProvider(redis, SystemClock(), environment.api_url, environment.recordings_directory),
        push_sender=FakePushSender(redis),
        purchase_verifier=FakePurchaseVerifier(redis),
        voice_relay=JanusRelay(environment.janus_url, environment.janus_api_secret),
    )
