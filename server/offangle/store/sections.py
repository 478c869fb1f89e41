from datetime import datetime

from offangle.provider.storefront import BundleOffer, OfferSection, Storefront
from offangle.store.models import SectionKind

Section = OfferSection | BundleOffer


def list_sections(storefront: Storefront) -> list[tuple[SectionKind, Section]]:
    sections: list[tuple[SectionKind, Section | None]] = [
        (SectionKind.DAILY, storefront.daily),
        (SectionKind.NIGHT_MARKET, storefront.night_market),
        (SectionKind.ACCESSORIES, storefront.accessories),
        *((SectionKind.BUNDLE, bundle) for bundle in storefront.bundles),
    ]
    return [(kind, section) for kind, section in sections if section is not None]


def remove_ended_sections(storefront: Storefront, now: datetime) -> Storefront:
    """Remove the bundles and the night market that have expired. The sections that always have a successor stay."""
    night_market = storefront.night_market
    return storefront.model_copy(
        update={
            "bundles": [bundle for bundle in storefront.bundles if bundle.expires_at > now],
            "night_market": night_market if night_market and night_market.expires_at > now else None,
        }
    )
