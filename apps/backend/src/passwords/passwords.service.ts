import { extname } from "node:path";
import { Injectable, type OnApplicationShutdown } from "@nestjs/common";
import { truncates } from "bcryptjs";
import { Piscina } from "piscina";

/** bcryptjs is pure JavaScript, so it runs on worker threads to keep the event loop free. */
@Injectable()
export class PasswordsService implements OnApplicationShutdown {
  private readonly workers = new Piscina({
    filename: new URL(`password.worker${extname(import.meta.url)}`, import.meta.url).href,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 10_000,
  });

  hashPassword(password: string): Promise<string> {
    return this.workers.run(password, { name: "hashPassword" }) as Promise<string>;
  }

  async verifyPassword(password: string, passwordHash: string | undefined): Promise<boolean> {
    const matches = (await this.workers.run(
      { password, passwordHash },
      { name: "verifyPassword" },
    )) as boolean;
    // bcrypt ignores everything past 72 bytes, and no stored password is longer.
    return matches && !truncates(password);
  }

  async onApplicationShutdown(): Promise<void> {
    await this.workers.destroy();
  }
}
