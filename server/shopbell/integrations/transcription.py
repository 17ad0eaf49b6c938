from shopbell.core.settings import Settings


class TranscriptionClient:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
