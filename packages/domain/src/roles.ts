/** In ascending order: each role can do everything that the roles before it can. */
export const ROLES = ["sales", "manager", "admin"] as const;

export type Role = (typeof ROLES)[number];

export const ROLE_LABELS: Record<Role, string> = {
  sales: "Salesperson",
  manager: "Manager",
  admin: "Administrator",
};

export function hasRole(user: { role: Role }, minimumRole: Role): boolean {
  return ROLES.indexOf(user.role) >= ROLES.indexOf(minimumRole);
}
