import threading
from concurrent.futures import ThreadPoolExecutor


def run_concurrently(*functions):
    """Start every function at the same moment, each on its own thread, and return the results."""
    barrier = threading.Barrier(len(functions))

    def call_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_function, functions))
