import type { TokenVault } from './api';

const KEY = 'coachfit.tokens';

export const tokenVault: TokenVault = {
  read: async () => JSON.parse(localStorage.getItem(KEY) ?? 'null'),
  write: async tokens => localStorage.setItem(KEY, JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem(KEY),
};
