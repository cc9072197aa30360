import { setTimeout as sleep } from "node:timers/promises";
import { AuthService } from "../../../../apps/backend/src/auth/auth.service.ts";
import { DatabaseService } from "../../../../apps/backend/src/database/database.service.ts";
import { ApiClient } from "../../../../apps/backend/testing/api-client.ts";
import { ApiError } from "../../../../apps/mobile/src/lib/api/api-error.ts";
import { MemoryStorage } from "./memory-storage.ts";
import { openOutbox } from "./open-outbox.ts";
import { startRestartableServer } from "./restartable-server.ts";

/** How often each fault occurs in REQUESTS_PER_CYCLE requests. */
export const FAULTS_PER_CYCLE = {
  droppedRequest: 10,
  droppedReply: 14,
  duplicate: 10,
  lateDuplicate: 6,
  rateLimit: 4,
  serverError: 8,
  revokedToken: 2,
  appRestart: 6,
  fullStorage: 4,
  serverRestart: 1,
};
const REQUESTS_PER_CYCLE = 200;

function throwNetworkError(): never {
  throw new ApiError({ code: "network", message: "The server cannot be reached" });
}

function* generateFaults(random) {
  const faults = Object.entries(FAULTS_PER_CYCLE).flatMap(([fault, count]) =>
    Array(count).fill(fault),
  );
  for (;;) {
    const cycle = [...faults, ...Array(REQUESTS_PER_CYCLE - faults.length).fill("none")];
    while (cycle.length > 0) yield cycle.splice(random.generateInteger(0, cycle.length - 1), 1)[0];
  }
}

/** The app's Outbox for `user`, behind a network, a storage and a server that all fail at random. */
export async function startFaultyDevice(test, server, user, random) {
  const restartableServer = await startRestartableServer(test, server);
  const storage = new MemoryStorage();
  const faults = generateFaults(random);
  const acceptedRequests = [];
  let isRunning = false;

  const createToken = async () => {
    const identity = { companyId: user.session.user.companyId, userId: user.id };
    const session = await server.app
      .get(DatabaseService)
      .runAsUser(identity, (caller) => server.app.get(AuthService).createSession(caller));
    return session.token;
  };

  // The device has a token of its own, so that revoking it leaves `user` signed in.
  let token = await createToken();

  const stopApp = () => {
    device.outbox.stop();
    isRunning = false;
  };

  const deliverRequest = async (request) => {
    const { id, method, path, body } = request;
    const response = await new ApiClient(restartableServer.getUrl(), token)
      .send(method, path, body, { "idempotency-key": id })
      .catch(throwNetworkError);
    if (response.status >= 400) throw new ApiError({ ...response.body, status: response.status });
    acceptedRequests.push(request);
    return response.body;
  };

  const sendersByFault = {
    none: deliverRequest,
    droppedRequest: throwNetworkError,
    droppedReply: (request) => deliverRequest(request).finally(throwNetworkError),
    duplicate: async (request) => {
      const deliveries = [deliverRequest(request), deliverRequest(request)];
      await Promise.allSettled(deliveries);
      return deliveries[1];
    },
    lateDuplicate: async (request) => {
      if (acceptedRequests.length > 0)
        await deliverRequest(random.pickItem(acceptedRequests.slice(-20)));
      return deliverRequest(request);
    },
    rateLimit: () =>
      Promise.reject(new ApiError({ status: 429, code: "rate_limited", message: "" })),
    serverError: () =>
      Promise.reject(
        new ApiError({ status: random.pickItem([500, 503]), code: "internal", message: "" }),
      ),
    revokedToken: async (request) => {
      await new ApiClient(server.url, token).post("/auth/logout");
      return deliverRequest(request).finally(async () => {
        stopApp();
        await device.outbox.pruneSentItems([]);
        token = await createToken();
      });
    },
    appRestart: (request) => deliverRequest(request).finally(stopApp),
    fullStorage: (request) => {
      storage.isFull = true;
      return deliverRequest(request);
    },
    serverRestart: async (request) => {
      const delivery = deliverRequest(request);
      const restart = sleep(random.generateInteger(0, 10)).then(restartableServer.restart);
      await Promise.all([delivery.catch(() => undefined), restart]);
      return delivery;
    },
  };

  const sendRequest = (request) => {
    const fault = faults.next().value;
    device.faultCounts[fault] = (device.faultCounts[fault] ?? 0) + 1;
    return sendersByFault[fault](request);
  };

  const device = {
    outbox: undefined,
    isOnline: false,
    faultCounts: {},

    async restartApp() {
      device.outbox?.stop();
      ({ outbox: device.outbox } = await openOutbox(test, {
        storage,
        respond: sendRequest,
        isOnline: () => device.isOnline,
        generateId: () => random.generateUuid(),
      }));
      isRunning = true;
    },

    /** Has signal for one flush, so that no retry timer decides what a seed does. */
    async flushOnce() {
      device.isOnline = true;
      await device.outbox.flushItems();
      device.isOnline = false;
      storage.isFull = false;
      if (!isRunning) await device.restartApp();
    },
  };
  await device.restartApp();
  return device;
}
