FROM node:20.20-slim AS build
WORKDIR /petrel
COPY . .
RUN npm ci && npm run build

FROM node:20.20-slim
WORKDIR /petrel
ENV NODE_ENV=production HOST=0.0.0.0 MALLOC_MMAP_THRESHOLD_=1048576
COPY package.json package-lock.json .npmrc ./
COPY server/package.json server/
COPY dev/package.json dev/
RUN npm ci --omit=dev --workspace=server && npm cache clean --force
COPY server/db/migrations server/db/migrations
COPY --from=build /petrel/server/dist server/dist
COPY --from=build /petrel/dist/web dist/web
COPY --from=build /petrel/.cache/basemap .cache/basemap
USER node
EXPOSE 8080
CMD ["node", "server/dist/main.js"]
