"""Run the modules of scorers/, each of which defines DATA_FILE and score_directory(directory)."""

import argparse
import os
from pathlib import Path

from evaluation.data_files import DataFileError
from evaluation.scratch_app import start_scratch_app
from shopbell.core.modules import import_submodules
from shopbell.integrations.container import get_integrations


def main() -> None:
    scorers = {
        module.__name__.rpartition(".")[2]: module
        for module in import_submodules("evaluation.scorers")
    }
    parser = argparse.ArgumentParser(prog="npm run evaluate --")
    parser.add_argument("directory", type=Path, help="the directory of the .jsonl files")
    parser.add_argument("--scorer", action="append", choices=scorers, help="default: all")
    arguments = parser.parse_args()

    # Poetry changes the working directory. npm passes the original one as INIT_CWD.
    directory = Path(os.environ.get("INIT_CWD", ".")) / arguments.directory
    names = arguments.scorer or list(scorers)
    runnable_names = [name for name in names if (directory / scorers[name].DATA_FILE).is_file()]
    if not runnable_names:
        file_names = ", ".join(sorted({scorers[name].DATA_FILE for name in names}))
        parser.error(f"{directory} has none of these files: {file_names}")

    with start_scratch_app():
        print("engine:", "model" if get_integrations().model_client.is_configured else "built-in")
        for name in runnable_names:
            try:
                measurements = scorers[name].score_directory(directory)
            except DataFileError as error:
                raise SystemExit(str(error)) from None
            print(name, *(row.format_row() for row in measurements), sep="\n", flush=True)


if __name__ == "__main__":
    main()
