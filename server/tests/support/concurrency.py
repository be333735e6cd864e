from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(operations):
    """Start the operations at the same moment, each in a thread, and return their results."""
    barrier = Barrier(len(operations))

    def run_after_barrier(operation):
        barrier.wait()
        return operation()

    with ThreadPoolExecutor(len(operations)) as executor:
        return list(executor.map(run_after_barrier, operations))


def get_sorted_status_codes(responses):
    return sorted(response.status_code for response in responses)
