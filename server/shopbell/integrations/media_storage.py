from shopbell.core.settings import Settings


class MediaStorage:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
