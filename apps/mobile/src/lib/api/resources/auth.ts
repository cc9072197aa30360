import type { LoginDto } from "@roundbook/backend/auth/dto/login.dto";
import type { NewSessionDto, SessionDto } from "@roundbook/backend/auth/dto/session.dto";
import { api } from "../client";

export const authApi = {
  signIn: (login: LoginDto): Promise<NewSessionDto> => api.post("/auth/login", login),
  getSession: (): Promise<SessionDto> => api.get("/auth/session"),
  signOut: (): Promise<void> => api.post("/auth/logout"),
};
