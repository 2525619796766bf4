import {defineRoute} from '../http/routeDefinition.js';
import {profileSchema} from '../profiles/schemas.js';

export const deleteAccountRoute = defineRoute({
  operationId: 'deleteAccount',
  summary:
    'Delete the account and its data; returns the last state of the profile',
  method: 'delete',
  path: '/me',
  access: 'user',
  response: profileSchema,
});
