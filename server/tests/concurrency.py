from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

WRITER_COUNT = 8


def run_concurrently(*functions):
    """Start `functions` at the same moment, and return their results in the same order."""
    barrier = Barrier(len(functions))

    def call_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_function, functions))


def repeat_concurrently(send_request, request_count=WRITER_COUNT):
    return run_concurrently(*[send_request] * request_count)
