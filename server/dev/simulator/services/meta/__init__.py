from dev.simulator.services.meta.instagram import SimulatedInstagram
from dev.simulator.services.meta.messenger import SimulatedMessenger
from dev.simulator.services.meta.whatsapp import SimulatedWhatsApp

SERVICE_CLASSES = [SimulatedWhatsApp, SimulatedInstagram, SimulatedMessenger]
