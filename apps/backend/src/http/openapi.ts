import type { INestApplication } from "@nestjs/common";
import { DocumentBuilder, SwaggerModule } from "@nestjs/swagger";
import { ErrorDto } from "../common/dto/error.dto.ts";

export function serveOpenApiDocument(app: INestApplication): void {
  const config = new DocumentBuilder()
    .setTitle("Roundbook API")
    .setVersion("1")
    .addBearerAuth({ type: "http", scheme: "bearer", bearerFormat: "opaque" })
    .addSecurityRequirements("bearer")
    .addGlobalResponse({ status: "default", description: "An error", type: ErrorDto })
    .build();
  // Given a factory, SwaggerModule builds the document on its first request, not at startup.
  SwaggerModule.setup("openapi", app, () => SwaggerModule.createDocument(app, config), {
    ui: false,
    raw: ["json"],
    jsonDocumentUrl: "openapi.json",
  });
}
