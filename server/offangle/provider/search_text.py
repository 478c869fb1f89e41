import re
import unicodedata


def normalize_text(text: str) -> str:
    """Remove case, accents and punctuation."""
    return re.sub(r"[^\w\s]", "", unicodedata.normalize("NFKD", text).casefold())
