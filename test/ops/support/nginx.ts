import { once } from "node:events";
import { chmodSync, readFileSync, writeFileSync } from "node:fs";
import { request } from "node:https";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { waitUntil } from "../../../apps/backend/testing/wait-until.ts";
import {
  createTemporaryDirectory,
  findFreePort,
  REPOSITORY_ROOT,
  TestProcess,
} from "./processes.ts";

const TEMPORARY_PATH_KINDS = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"];

async function createCertificate(directory: string) {
  const commandLine = `req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=127.0.0.1
    -addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem`;
  await new TestProcess("openssl", commandLine.split(/\s+/), { cwd: directory }).readOutput();
  return readFileSync(join(directory, "fullchain.pem"), "utf8");
}

/** Runs deploy/nginx/roundbook.conf with only its ports and directories changed. */
export async function startNginx(upstreamUrl: string) {
  const directory = createTemporaryDirectory();
  // Started by root, nginx runs its workers as nobody.
  chmodSync(directory, 0o755);
  const certificate = await createCertificate(directory);
  const [httpPort, httpsPort] = await Promise.all([findFreePort(), findFreePort()]);

  const siteConfig = readFileSync(join(REPOSITORY_ROOT, "deploy/nginx/roundbook.conf"), "utf8")
    .replace("127.0.0.1:3000", new URL(upstreamUrl).host)
    .replace("listen 80", `listen 127.0.0.1:${httpPort}`)
    .replace("listen 443", `listen 127.0.0.1:${httpsPort}`)
    .replace(/\/etc\/ssl\/roundbook|\/var\/log\/nginx/g, directory);
  const temporaryPaths = TEMPORARY_PATH_KINDS.map((kind) => `${kind}_temp_path ${kind};`).join(
    "\n",
  );
  writeFileSync(
    join(directory, "nginx.conf"),
    `daemon off; pid nginx.pid; error_log stderr; events {} http { access_log off; ${temporaryPaths}\n${siteConfig} }`,
  );
  const nginx = new TestProcess("nginx", ["-p", directory, "-c", "nginx.conf"], {
    killSignal: "SIGTERM",
    env: { PATH: `${process.env.PATH}:/usr/sbin` },
  });

  const httpsUrl = `https://127.0.0.1:${httpsPort}`;

  /** Like fetch, which has no option for a custom certificate authority. */
  async function sendRequest(path: string, options?: RequestInit) {
    const encoded = new Request(httpsUrl + path, options);
    const outgoing = request(encoded.url, {
      method: encoded.method,
      headers: Object.fromEntries(encoded.headers),
      ca: certificate,
    });
    // nginx can close the connection during an upload that it has already refused.
    outgoing.on("error", () => undefined);
    const [[response]] = await Promise.all([
      once(outgoing, "response"),
      encoded.arrayBuffer().then((body) => outgoing.end(Buffer.from(body))),
    ]);
    return new Response(await text(response), {
      status: response.statusCode,
      headers: response.headers,
    });
  }

  await waitUntil(() => {
    nginx.assertRunning();
    return sendRequest("/health").catch(() => false);
  });
  return {
    httpUrl: `http://127.0.0.1:${httpPort}`,
    httpsUrl,
    certificate,
    sendRequest,
    readLogs: () =>
      ["access", "error"]
        .map((kind) => readFileSync(join(directory, `roundbook-${kind}.log`), "utf8"))
        .join("") + nginx.stderr,
  };
}
