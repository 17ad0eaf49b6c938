import sys
from argparse import ArgumentParser

from reliability.cluster import start_cluster
from reliability.faults.run import run_faults

MIN_MESSAGE_COUNT = 100
MODEL_NAME = "simulated-300ms"


def main() -> None:
    parser = ArgumentParser(description="Send customer messages during crashes and outages.")
    parser.add_argument("--messages", type=int, default=2000, help="default: %(default)s")
    parser.add_argument("--seed", type=int, default=1, help="default: %(default)s")
    arguments = parser.parse_args()
    if arguments.messages < MIN_MESSAGE_COUNT:
        parser.error(f"--messages must be at least {MIN_MESSAGE_COUNT}, got {arguments.messages}")

    with start_cluster("faults", model_name=MODEL_NAME) as cluster:
        print(f"Seed {arguments.seed}. Process logs are in {cluster.log_directory}", flush=True)
        report = run_faults(cluster, arguments.messages, arguments.seed)
        print(report.format_counts(), flush=True)
        if failures := report.list_failures():
            sys.exit("\n".join(["", "FAILED", *failures]))
        print("\nPASSED")


if __name__ == "__main__":
    main()
