from pathlib import Path
from typing import Any

from config.env import BASE_DIR, env

DEBUG = False

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "drf_spectacular",
    "import_export",
    "rest_framework",
    "core",
    "accounts",
    "babies",
    "live_updates",
    # load_content runs in this order: conditions reference drugs, and articles conditions.
    "drugs",
    "conditions",
    "articles",
    "places",
    "discounts",
    "saved_items",
    "medications",
    "health_log",
    "store",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "core.middleware.NoStoreMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "djangorestframework_camel_case.middleware.CamelCaseMiddleWare",
]

ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

DATABASES = {"default": env.db("DATABASE_URL")}
DATABASES["default"]["OPTIONS"] = {
    # Seconds and milliseconds. By default, an unreachable host blocks a connection for minutes.
    "connect_timeout": 5,
    "tcp_user_timeout": 15_000,
    **DATABASES["default"].get("OPTIONS", {}),
    "pool": {
        "min_size": 1,
        "max_size": env.int("DATABASE_POOL_SIZE", default=10),
        # A request that waits this many seconds for a connection gets a 503.
        "timeout": 2,
        # Caps the reconnection backoff, which otherwise prolongs an outage by up to two minutes.
        "reconnect_timeout": 2,
    },
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Throttle counters must be shared between processes, and must not depend on Redis.
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.db.DatabaseCache",
        "LOCATION": "core_cache",
        "OPTIONS": {"MAX_ENTRIES": 100_000},
    }
}

CHANNEL_LAYERS: dict[str, Any] = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {
            "hosts": [
                {
                    "address": env.str("REDIS_URL"),
                    "socket_connect_timeout": 1,
                    # Must exceed the layer's 5 s blocking read, or idle sockets are dropped.
                    "socket_timeout": 15,
                }
            ]
        },
    }
}

vars().update(env.email("EMAIL_URL"))
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")
EMAIL_TIMEOUT = 10

DATA_DIRECTORY = Path(env.str("DATA_DIRECTORY", default=str(BASE_DIR / "var")))
CONTENT_DIRECTORY = BASE_DIR / "content"
STATIC_URL = "/static/"
STATIC_ROOT: Path | None = DATA_DIRECTORY / "static"
MEDIA_URL = "/media/"
MEDIA_ROOT = DATA_DIRECTORY / "public"
STORAGES: dict[str, Any] = {
    # Editors' images, which anyone may download.
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    # Caregivers' photos, which only an authorizing view returns.
    "private": {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        "OPTIONS": {"location": DATA_DIRECTORY / "private"},
    },
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}

LANGUAGE_CODE = "en-us"
USE_I18N = False
TIME_ZONE = "UTC"
