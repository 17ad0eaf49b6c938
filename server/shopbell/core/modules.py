from importlib import import_module
from types import ModuleType

from werkzeug.utils import find_modules


def import_submodules(package_name: str) -> list[ModuleType]:
    return [import_module(name) for name in find_modules(package_name, include_packages=True)]
