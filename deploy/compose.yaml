name: roundbook

x-database-url: &database-url postgres://roundbook:${DATABASE_PASSWORD:?Set it in deploy/.env}@postgres:5432/roundbook
x-logging: &logging
  driver: local # rotates by default

services:
  postgres:
    image: postgres:16
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in deploy/.env}
      DATABASE_PASSWORD: ${DATABASE_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
      - ./postgres/create-database.sql:/docker-entrypoint-initdb.d/create-database.sql:ro
    healthcheck:
      # Over TCP, which the image opens only after its first-start scripts have run.
      test: ["CMD", "pg_isready", "--host=127.0.0.1", "--username=roundbook"]
      interval: 5s
      retries: 20
    logging: *logging

  migrate:
    build: &build
      context: ..
      dockerfile: deploy/Dockerfile
    command: ["node", "apps/backend/dist/migrate.js"]
    environment:
      DATABASE_URL: *database-url
    depends_on:
      postgres: { condition: service_healthy }

  server:
    build: *build
    restart: unless-stopped
    init: true
    stop_grace_period: 30s
    environment:
      DATABASE_URL: *database-url
      DATABASE_POOL_SIZE: ${DATABASE_POOL_SIZE:-}
      LOG_LEVEL: ${LOG_LEVEL:-}
      CORS_ORIGINS: ${CORS_ORIGINS:-}
      # The host's nginx reaches the container through the network's gateway.
      TRUSTED_PROXIES: &gateway 172.29.77.1
    ports:
      - "127.0.0.1:3000:3000"
    depends_on:
      migrate: { condition: service_completed_successfully }
    logging: *logging

networks:
  default:
    ipam:
      config:
        - subnet: 172.29.77.0/24
          gateway: *gateway

volumes:
  database:
