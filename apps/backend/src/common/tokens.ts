import { hash, randomBytes } from "node:crypto";

export function generateToken(): string {
  return randomBytes(32).toString("base64url");
}

/** Tokens are random, so an unsalted hash is enough to make a leaked table useless. */
export function hashToken(token: string): string {
  return hash("sha256", token);
}
