from dev.simulator.services.marketplaces.connector import SimulatedConnector
from dev.simulator.services.marketplaces.ebay_messages import SimulatedEbay
from dev.simulator.services.marketplaces.mercado_libre import SimulatedMercadoLibre
from dev.simulator.services.marketplaces.trendyol import SimulatedTrendyol

SERVICE_CLASSES = [SimulatedMercadoLibre, SimulatedEbay, SimulatedTrendyol, SimulatedConnector]
