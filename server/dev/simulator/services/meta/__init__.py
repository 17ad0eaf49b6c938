from dev.simulator.services.meta.whatsapp import SimulatedWhatsApp

SERVICE_CLASSES = [SimulatedWhatsApp]
