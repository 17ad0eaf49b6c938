import signal

from dev.app import create_dev_app

# Ctrl-C also reaches gunicorn's master, which stops this worker with SIGQUIT. Handling both
# signals would call sys.exit twice and print a traceback.
signal.signal(signal.SIGINT, signal.SIG_IGN)

app = create_dev_app(async_mode="gevent")
