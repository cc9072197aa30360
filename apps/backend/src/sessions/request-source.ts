import { isIP } from "node:net";
import { createParamDecorator, type ExecutionContext } from "@nestjs/common";
import type { Request } from "express";

export type RequestSource = { address: string; deviceName?: string };

const UNKNOWN_ADDRESS = "0.0.0.0";

// The first match wins: a browser also names its ancestors, and Android also says "Linux".
// okhttp and CFNetwork are React Native's HTTP clients.
const CLIENT_PATTERNS = {
  "Roundbook app": /okhttp|CFNetwork/,
  Edge: /Edg(A|iOS)?\//,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const PLATFORM_PATTERNS = {
  Android: /Android|okhttp/,
  iOS: /iPhone|iPad|CFNetwork/,
  Windows: /Windows/,
  macOS: /Macintosh/,
  ChromeOS: /CrOS/,
  Linux: /Linux/,
};

/** "Chrome on Windows", or undefined for an unrecognized client. */
export function describeUserAgent(userAgent: string): string | undefined {
  const names = [CLIENT_PATTERNS, PLATFORM_PATTERNS].map(
    (patterns) => Object.entries(patterns).find(([, pattern]) => pattern.test(userAgent))?.[0],
  );
  return names.filter(Boolean).join(" on ") || undefined;
}

/** Removes the IPv4-mapped prefix and the IPv6 zone. The result is always a valid inet value. */
export function normalizeAddress(ip: string): string {
  const address = ip.replace(/^::ffff:(?=\d+\.)/i, "").replace(/%.*/, "");
  return isIP(address) ? address : UNKNOWN_ADDRESS;
}

export const CurrentSource = createParamDecorator(
  (_data: unknown, context: ExecutionContext): RequestSource => {
    const request = context.switchToHttp().getRequest<Request>();
    return {
      address: normalizeAddress(request.ip ?? ""),
      deviceName: describeUserAgent(request.get("User-Agent") ?? ""),
    };
  },
);
