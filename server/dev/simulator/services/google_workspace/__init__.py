from dev.simulator.services.google_workspace.service import GoogleWorkspaceService

SERVICE_CLASSES = [GoogleWorkspaceService]
