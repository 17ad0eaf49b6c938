from shopbell.channels.public_http import PublicHttpClient


class PageFetcher:
    def __init__(self, http_client: PublicHttpClient) -> None:
        self.http_client = http_client
