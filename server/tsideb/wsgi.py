"""The entry point for gunicorn's gevent worker: `gunicorn tsideb.wsgi:app`."""

from psycogreen.gevent import patch_psycopg
from werkzeug.middleware.proxy_fix import ProxyFix

from tsideb.app import create_app
from tsideb.config import Config

# Without this, one query blocks every greenlet of the process.
patch_psycopg()

config = Config()
app = ProxyFix(create_app(config), x_for=config.trusted_proxy_count, x_proto=config.trusted_proxy_count)
