FROM node:22-alpine AS build
WORKDIR /app
ENV EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1
COPY package.json package-lock.json .npmrc ./
COPY apps/backend/package.json apps/backend/
COPY apps/mobile/package.json apps/mobile/
COPY packages/domain/package.json packages/domain/
RUN npm ci
COPY . .
# The second install leaves only the packages that the server loads.
RUN npm run build \
  && rm -rf node_modules apps/*/node_modules packages/*/node_modules \
  && npm ci --omit=dev --workspace @roundbook/backend --workspace @roundbook/domain \
  && rm -rf apps/backend/src packages/domain/src

FROM node:22-alpine
WORKDIR /app
ENV NODE_ENV=production NODE_OPTIONS=--conditions=built
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/packages/domain packages/domain
COPY --from=build /app/apps/backend apps/backend
COPY --from=build /app/apps/mobile/dist apps/mobile/dist
USER node
EXPOSE 3000
HEALTHCHECK --interval=15s --timeout=8s --start-period=20s \
  CMD ["wget", "-q", "-O", "/dev/null", "http://127.0.0.1:3000/health"]
# The heap options of `npm start`.
CMD ["node", "--max-semi-space-size=4", "--heap-growing-percent=30", "apps/backend/dist/main.js"]
