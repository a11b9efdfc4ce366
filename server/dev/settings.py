"""Development settings: the production settings with stand-ins for Redis, SMTP and Stripe."""

import os

os.environ.setdefault("SECRET_KEY", "development-only")
os.environ.setdefault("ALLOWED_HOSTS", "localhost,127.0.0.1")
os.environ.setdefault("PROXY_COUNT", "0")
os.environ.setdefault("DATABASE_URL", "postgresql:///tendling")
os.environ.setdefault("REDIS_URL", "memory://")
os.environ.setdefault("EMAIL_URL", "consolemail://")
os.environ.setdefault("DEFAULT_FROM_EMAIL", "Tendling <hello@tendling.example>")

from config.settings import *  # noqa: F403
from config.settings import api, base, logs

DEBUG = True
INSTALLED_APPS = [*base.INSTALLED_APPS, "corsheaders", "dev"]
ROOT_URLCONF = "dev.urls"

# The browser preview runs on another port than the API.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *base.MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]

SECURE_SSL_REDIRECT = False
SECURE_HSTS_SECONDS = 0
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False

THROTTLE_RATES = dict.fromkeys(api.THROTTLE_RATES, "1000/minute")

# Development data is fictional, so tracebacks keep their messages.
LOGGING = {**logs.LOGGING, "formatters": {"default": {"format": "%(levelname)s %(message)s"}}}

STATIC_ROOT = None
STORAGES = {
    **base.STORAGES,
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}

CELERY_TASK_ALWAYS_EAGER = True
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
PAYMENT_GATEWAY = "dev.payments.fake_gateway.FakeGateway"
