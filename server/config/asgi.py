import gc
import os

from channels.routing import ProtocolTypeRouter, URLRouter
from channels.security.websocket import WebsocketDenier
from django.core.asgi import get_asgi_application
from django.urls import path, re_path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# The default of 700 promotes the objects of unfinished requests, which triggers full collections.
# Each of those scans the in-memory search indexes and pauses every request.
gc.set_threshold(10_000)

# This loads the app registry, which the imports below need.
django_application = get_asgi_application()

from core.body_limits import BodyLimitMiddleware  # noqa: E402
from core.deferred_callbacks import DeferredCallbackMiddleware  # noqa: E402
from live_updates.consumers import LiveUpdateConsumer  # noqa: E402

http_application = BodyLimitMiddleware(DeferredCallbackMiddleware(django_application))

# There is no Origin check, because the socket is authenticated by a token and not by a cookie.
websocket_application = URLRouter(
    [path("live-updates", LiveUpdateConsumer.as_asgi()), re_path("", WebsocketDenier.as_asgi())]
)

application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_application})
