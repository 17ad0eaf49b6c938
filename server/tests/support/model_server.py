from shopbell.core.settings import get_settings
from shopbell.integrations.container import get_integrations


def enable_model(simulator, monkeypatch):
    """Point the app at the simulated model server for one test, and return that service."""
    service = simulator.services["model"]
    monkeypatch.setattr(get_settings(), "model_base_url", service.base_url)
    monkeypatch.setattr(get_settings(), "model_name", "simulated")
    monkeypatch.setattr(get_integrations().model_client, "refused_parameters", set())
    return service
