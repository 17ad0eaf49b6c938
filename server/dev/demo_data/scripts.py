from pathlib import Path
from typing import Any

import yaml

Script = dict[str, Any]


def load_scripts(file_name: str) -> list[Script]:
    return list(yaml.safe_load(Path(__file__).with_name(file_name).read_bytes()))
