# One image for the API, the workers and the scheduler. See docs/deployment.md.

FROM node:22-slim AS widget
WORKDIR /source
COPY .npmrc package.json package-lock.json ./
COPY dev/package.json dev/
RUN npm ci --ignore-scripts
COPY widget widget
RUN npm run build:widget

FROM python:3.11-slim AS packages
RUN pip install --no-cache-dir poetry==2.5.4
WORKDIR /app
COPY server/pyproject.toml server/poetry.lock server/poetry.toml ./
RUN poetry install --only main --compile --no-interaction

FROM python:3.11-slim
ENV PATH=/app/.venv/bin:$PATH
WORKDIR /app
RUN useradd --uid 10001 --create-home shopbell && install --directory --owner shopbell var
COPY --from=packages /app/.venv .venv
COPY server/gunicorn.conf.py ./
COPY server/migrations migrations
COPY server/shopbell shopbell
COPY --from=widget /source/server/shopbell/static/widget shopbell/static/widget
RUN python -m compileall -q shopbell
USER 10001
EXPOSE 8000
CMD ["gunicorn", "shopbell.wsgi:app"]
