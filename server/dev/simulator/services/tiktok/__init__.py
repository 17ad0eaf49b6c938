from dev.simulator.services.tiktok.comments import TikTokCommentApi
from dev.simulator.services.tiktok.messages import TikTokMessageApi


class SimulatedTikTok(TikTokMessageApi, TikTokCommentApi):
    name = "tiktok"


SERVICE_CLASSES = [SimulatedTikTok]
