from shopbell.core.settings import Settings


class ModelClient:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
