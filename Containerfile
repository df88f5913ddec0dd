# The production server with the release web app. docs/server.md says how to build and run it.
FROM docker.io/library/node:24.20.0-bookworm AS web
WORKDIR /source
COPY . .
RUN npm ci --loglevel=error && npm run build:release

FROM docker.io/library/node:24.20.0-bookworm-slim
WORKDIR /app
COPY package.json package-lock.json .npmrc ./
COPY apps/mobile/package.json apps/mobile/
COPY apps/server apps/server
COPY packages/core packages/core
RUN npm ci --omit=dev --ignore-scripts --workspace apps/server --loglevel=error && npm cache clean --force
COPY --from=web /source/dist/release web

RUN install --directory --owner node --group node /data
VOLUME /data
USER node
ENV NODE_ENV=production HOST=0.0.0.0 PORT=4747 DATA_DIR=/data MODEL_CACHE_DIR=/data/models WEB_DIR=/app/web
EXPOSE 4747
CMD ["node", "apps/server/src/main.ts"]
