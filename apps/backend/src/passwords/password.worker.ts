import { compareSync, hashSync } from "bcryptjs";

const BCRYPT_COST = 10;

export function hashPassword(password: string): string {
  return hashSync(password, BCRYPT_COST);
}

/** With no `passwordHash` the work is the same, so timing does not reveal which accounts exist. */
export function verifyPassword(task: { password: string; passwordHash?: string }): boolean {
  if (task.passwordHash) return compareSync(task.password, task.passwordHash);
  hashPassword(task.password);
  return false;
}
