import re

from pydantic_settings import BaseSettings


class ConnectionSettings(BaseSettings):
    # After authorization, the browser returns only to a URL that fully matches one of these.
    return_url_patterns: tuple[re.Pattern[str], ...] = (re.compile(r"shopbell://[\w/-]*"),)
