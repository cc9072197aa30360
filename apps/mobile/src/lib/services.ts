import { createContext, use } from "react";

export type PushMessage = { title: string; body: string; eventId?: string };

export type PushChannel = {
  /** Asks for permission. Resolves to the device's token, or null when permission is denied. */
  register: () => Promise<string | null>;
  /** Returns the function that removes `handler`. */
  onMessage: (handler: (message: PushMessage) => void) => () => void;
};

/** What an entry point hands to start(). */
export type Services = { serverUrl: string; push?: PushChannel };

export const ServicesContext = createContext<Services>({ serverUrl: "" });

export function useServices(): Services {
  return use(ServicesContext);
}
