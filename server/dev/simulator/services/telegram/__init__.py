from dev.simulator.services.telegram.service import SimulatedTelegram

SERVICE_CLASSES = [SimulatedTelegram]
