# The server on one machine. server/.env gives the address of PostgreSQL and the other settings.
name: shopbell

x-server: &server
  build: .
  env_file: server/.env
  environment:
    PORT: 8000
    REDIS_URL: redis://redis:6379/0
  volumes:
    - data:/app/var
  init: true
  logging:
    driver: local

x-process: &process
  <<: *server
  restart: unless-stopped
  # Longer than an upload and a send that both reach their timeouts.
  stop_grace_period: 90s
  depends_on:
    migrate:
      condition: service_completed_successfully
    redis:
      condition: service_healthy

services:
  migrate:
    <<: *server
    command: flask --app shopbell.wsgi db upgrade

  api:
    <<: *process
    ports:
      # For an HTTPS proxy on the same machine.
      - 127.0.0.1:8000:8000
    ulimits:
      # Each socket is an open file.
      nofile: 65536
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - from urllib.request import urlopen; urlopen("http://127.0.0.1:8000/health")
      start_period: 30s

  replies:
    <<: *process
    command: celery --app shopbell.worker --quiet worker -Q replies --pool gevent -c 100
    deploy:
      replicas: 2

  media:
    <<: *process
    command: celery --app shopbell.worker --quiet worker -Q media -c 2

  background:
    <<: *process
    command: celery --app shopbell.worker --quiet worker -Q background -c 2

  scheduler:
    <<: *process
    command: celery --app shopbell.scheduler --quiet beat --schedule var/celerybeat-schedule

  redis:
    image: redis:7-alpine
    command: redis-server --save "" --maxmemory-policy noeviction
    restart: unless-stopped
    healthcheck:
      test: [CMD, redis-cli, ping]
      interval: 5s

volumes:
  data:
