import { randomUUID } from "node:crypto";
import { MAX_GROUP_COUNT } from "@roundbook/domain/customers";
import { foldText } from "@roundbook/domain/search";
import { refuseRow } from "../values/row-error.ts";

export type Group = { id: string; name: string };

export class GroupResolver {
  private readonly groupsByName: Map<string, Group>;
  private readonly unsavedGroupsById = new Map<string, Group>();

  constructor(private readonly storedGroups: readonly Group[]) {
    this.groupsByName = new Map(storedGroups.map((group) => [foldText(group.name), group]));
  }

  hasStoredGroup(id: string): boolean {
    return this.storedGroups.some((group) => group.id === id);
  }

  /** Reserves an id for a name that no group has. */
  resolveGroupId(name: string): string {
    const known = this.groupsByName.get(foldText(name));
    if (known) return known.id;
    if (this.groupsByName.size >= MAX_GROUP_COUNT) {
      refuseRow(`Group “${name}” cannot be added: a company can have at most ${MAX_GROUP_COUNT}`);
    }
    const group = { id: randomUUID(), name };
    this.groupsByName.set(foldText(name), group);
    this.unsavedGroupsById.set(group.id, group);
    return group.id;
  }

  /** Returns a reserved group once, for the first accepted row that uses it. */
  takeUnsavedGroup(id: string): Group | undefined {
    const group = this.unsavedGroupsById.get(id);
    this.unsavedGroupsById.delete(id);
    return group;
  }
}
