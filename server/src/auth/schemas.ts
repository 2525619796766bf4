import {z} from 'zod';
import {emailAddress, oneTimeCode} from '../http/fields.js';
import {defineRoute} from '../http/routeDefinition.js';
import {languageSchema, profileSchema} from '../profiles/schemas.js';

// Keyboards differ in whether they compose accented letters.
const password = z.string().normalize('NFKC').max(128);

const sessionSchema = z
  .object({token: z.string(), profile: profileSchema})
  .meta({id: 'Session'});
export type Session = z.infer<typeof sessionSchema>;

export const codeRequestSchema = z
  .object({email: emailAddress, language: languageSchema.optional()})
  .meta({id: 'CodeRequest'});

export const codeDeliverySchema = z
  .object({resendAfterSeconds: z.int(), expiresInSeconds: z.int()})
  .meta({id: 'CodeDelivery'});
export type CodeDelivery = z.infer<typeof codeDeliverySchema>;

const passwordUpdateSchema = z
  .object({
    password: password.min(8),
    currentPassword: password
      .optional()
      .describe(
        'Required when the account has a password, unless this session was opened by a code in the last 15 minutes.',
      ),
  })
  .meta({id: 'PasswordUpdate'});
export type PasswordUpdate = z.infer<typeof passwordUpdateSchema>;

export const requestSignInCodeRoute = defineRoute({
  operationId: 'requestSignInCode',
  summary: 'Mail a six-digit sign-in code',
  method: 'post',
  path: '/auth/code',
  access: 'public',
  body: codeRequestSchema,
  response: codeDeliverySchema,
});

export const verifySignInCodeRoute = defineRoute({
  operationId: 'verifySignInCode',
  summary: 'Sign in by code, creating the account on first use',
  method: 'post',
  path: '/auth/verify',
  access: 'public',
  body: z
    .object({email: emailAddress, code: oneTimeCode})
    .meta({id: 'CodeCredentials'}),
  response: sessionSchema,
});

export const verifyPasswordRoute = defineRoute({
  operationId: 'verifyPassword',
  summary: 'Sign in by password',
  method: 'post',
  path: '/auth/password',
  access: 'public',
  body: z
    .object({email: emailAddress, password: password.min(1)})
    .meta({id: 'PasswordCredentials'}),
  response: sessionSchema,
});

export const deleteSessionRoute = defineRoute({
  operationId: 'deleteSession',
  summary: 'Sign out, which also removes the push devices of this session',
  method: 'delete',
  path: '/auth/session',
  access: 'user',
});

export const setPasswordRoute = defineRoute({
  operationId: 'setPassword',
  summary: 'Set or change the password and end the other sessions',
  method: 'put',
  path: '/me/password',
  access: 'user',
  body: passwordUpdateSchema,
  response: profileSchema,
});
