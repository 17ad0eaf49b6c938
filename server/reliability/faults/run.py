import math
import time
from collections import Counter
from concurrent.futures import Executor, ThreadPoolExecutor
from contextlib import ExitStack
from random import Random
from threading import Event

from reliability.cluster import Cluster
from reliability.faults.dialogs import build_model_response
from reliability.faults.disruptions import Disruptor, install_fault_injectors
from reliability.faults.draining import drain_pending_work
from reliability.faults.records import load_chat_record, load_shop_record
from reliability.faults.report import Report
from reliability.faults.shops import create_shop
from reliability.faults.traffic import (
    MESSAGES_PER_SHOP,
    Customer,
    create_customers,
    generate_messages,
    mark_orders_paid,
    run_owners,
)
from reliability.faults.webhooks import WebhookSender
from shopbell.core.database import db

THREAD_COUNT = 64


def run_faults(cluster: Cluster, message_count: int, seed: int) -> Report:
    random = Random(seed)
    simulator = cluster.stack.simulator
    shop_count = math.ceil(message_count / MESSAGES_PER_SHOP)
    shops = [create_shop(cluster.stack) for _ in range(shop_count)]
    db.session.close()
    customers = create_customers(shops, message_count, random)
    disruptor = Disruptor(cluster)
    schedule = disruptor.build_schedule(message_count, random)
    injectors = install_fault_injectors(simulator, seed)
    simulator.services["model"].default_response = build_model_response

    with ExitStack() as cleanup:
        executor = ThreadPoolExecutor(THREAD_COUNT)
        stop_event = Event()
        cleanup.callback(disruptor.wait_for_redis)
        cleanup.callback(executor.shutdown, cancel_futures=True)
        cleanup.callback(stop_event.set)
        webhook_sender = WebhookSender(cluster.api_urls, executor)
        for service in simulator.services.values():
            service.send_webhook = webhook_sender.send_webhook

        owners = executor.submit(run_owners, shops, cluster.api_urls, stop_event)
        send_messages(cluster, customers, disruptor, schedule, executor)
        for injector in injectors.values():
            injector.is_enabled = False
        for worker in cluster.workers:
            disruptor.wait_until_consuming(worker)
        cluster.wait_until_ready()
        stop_event.set()
        owners.result()
        for shop in shops:
            mark_orders_paid(shop, cluster.api_urls[0])
        webhook_sender.wait_until_acknowledged()
        is_drained = drain_pending_work()

    fault_counts = Counter(sorted(schedule.values()))
    fault_counts["redelivered webhooks"] = len(webhook_sender.redeliveries)
    for title, injector in injectors.items():
        for fault, count in sorted(injector.fault_counts.items()):
            fault_counts[f"{title}: {fault}"] = count
    return Report(
        chats=[load_chat_record(customer, simulator.state) for customer in customers],
        shops=[load_shop_record(shop) for shop in shops],
        fault_counts=fault_counts,
        is_drained=is_drained,
    )


def send_messages(
    cluster: Cluster,
    customers: list[Customer],
    disruptor: Disruptor,
    schedule: dict[int, str],
    executor: Executor,
) -> None:
    start_time = time.monotonic()
    futures = []
    for index, (customer, text) in enumerate(generate_messages(cluster, customers)):
        send_message = cluster.stack.simulator.services[customer.account.provider].send_message
        futures.append(executor.submit(send_message, customer.account, customer.profile, text))
        if action_name := schedule.get(index):
            disruptor.actions[action_name]()
            elapsed_seconds = time.monotonic() - start_time
            print(f"{elapsed_seconds:5.0f} s, message {index}: {action_name}", flush=True)
    for future in futures:
        future.result()
