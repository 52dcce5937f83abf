import { buildRequest } from './request';
import type { ChangePasswordInput, SetPasswordInput } from './schema.gen';

export const requestPasswordReset = (email: string) =>
  buildRequest('post', '/auth/forgot-password', { body: { email } });

export const checkPasswordToken = (token: string) =>
  buildRequest('post', '/auth/check-password-token', { body: { token } });

export const setPassword = (body: SetPasswordInput) =>
  buildRequest('post', '/auth/set-password', { body });

export const changePassword = (body: ChangePasswordInput) =>
  buildRequest('put', '/me/password', { body });
