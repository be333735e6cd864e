"""gunicorn reads this file from its working directory. WEB_CONCURRENCY sets the worker count."""

wsgi_app = "tended:create_app()"
bind = "127.0.0.1:8000"

# Threads keep polls answered while a request decodes a photo or waits for Apple.
worker_class = "gthread"
threads = 4

# Longer than the proxy keeps an idle connection, so it never reuses one that is closing.
keepalive = 75
