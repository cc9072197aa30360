import type { NestExpressApplication } from "@nestjs/platform-express";
import type { Request, Response } from "express";
import { buildReleaseScript } from "./release-script.ts";

/** Serves the exported single-page app under /app. */
export function serveWebApp(app: NestExpressApplication, directory: string): void {
  // The export puts a content hash into the name of every file in these two directories.
  for (const hashedDirectory of ["_expo", "assets"]) {
    app.useStaticAssets(`${directory}/${hashedDirectory}`, {
      prefix: `/app/${hashedDirectory}`,
      maxAge: "1y",
      immutable: true,
      fallthrough: false,
    });
  }
  app.useStaticAssets(directory, {
    prefix: "/app",
    index: false,
    redirect: false,
    // The default scope, /app/, would leave out the addresses that people type: / and /app.
    setHeaders: (response: Response) => response.setHeader("Service-Worker-Allowed", "/"),
  });

  const express = app.getHttpAdapter().getInstance();
  express.get("/", (_request: Request, response: Response) => response.redirect("/app"));
  express.get("/app/release.js", async (_request: Request, response: Response) => {
    response
      .type("js")
      .set("Cache-Control", "no-store")
      .send(await buildReleaseScript(directory));
  });
  express.get("/app{/*route}", (_request: Request, response: Response) =>
    response.sendFile("index.html", { root: directory }),
  );
}
