import {
  changePassword,
  checkPasswordToken,
  requestPasswordReset,
  setPassword,
} from '@/api/passwords';

import { useApiQuery } from './use-api-query';
import { useOnlineWrite } from './use-write';

export const usePasswordTokenAccount = (token: string) =>
  useApiQuery([], checkPasswordToken(token), { persistence: 'never' });

export const useRequestPasswordReset = () => useOnlineWrite([], requestPasswordReset);

export const useSetPassword = () => useOnlineWrite([], setPassword);

export const useChangePassword = () => useOnlineWrite([], changePassword);
