import { buildRequest } from './request';
import type { SignInInput } from './schema.gen';

export const getHealth = () => buildRequest('get', '/healthz');

export const signIn = (body: SignInInput) => buildRequest('post', '/auth/login', { body });

export const signOut = () => buildRequest('post', '/auth/logout');

export const getProfile = () => buildRequest('get', '/me');
