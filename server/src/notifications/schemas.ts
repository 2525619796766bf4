import {z} from 'zod';
import {rejectionReasonSchema} from '../http/enums.js';
import {defineList, pageQuery, timestamp, uuid} from '../http/fields.js';
import {defineRoute} from '../http/routeDefinition.js';

const notificationKindSchema = z
  .enum([
    'nearbyNotice',
    'comment',
    'noticeApproved',
    'noticeRejected',
    'noticeFlagged',
    'noticeHidden',
    'claimApproved',
    'claimRejected',
  ])
  .meta({id: 'NotificationKind'});
export type NotificationKind = z.infer<typeof notificationKindSchema>;

const notificationSchema = z
  .object({
    id: uuid,
    kind: notificationKindSchema,
    noticeId: uuid,
    noticeTitle: z.string(),
    actorName: z
      .string()
      .nullable()
      .describe("The comment's author, for kind comment."),
    commentText: z.string().nullable(),
    rejectionReason: z
      .union([rejectionReasonSchema, z.null()])
      .describe('For kind noticeRejected.'),
    isRead: z.boolean(),
    createdAt: timestamp,
  })
  .meta({id: 'Notification'});
export type Notification = z.infer<typeof notificationSchema>;

const notificationListSchema = defineList(notificationSchema)
  .extend({unreadCount: z.int()})
  .meta({id: 'NotificationList'});
export type NotificationList = z.infer<typeof notificationListSchema>;

const devicePlatformSchema = z
  .enum(['ios', 'android'])
  .meta({id: 'DevicePlatform'});
export type DevicePlatform = z.infer<typeof devicePlatformSchema>;

const deviceParams = z.object({token: z.string().regex(/^[!-~]{1,512}$/)});

export const listNotificationsRoute = defineRoute({
  operationId: 'listNotifications',
  summary: "List the caller's notifications, newest first",
  method: 'get',
  path: '/notifications',
  access: 'user',
  query: pageQuery,
  response: notificationListSchema,
});

export const markNotificationsReadRoute = defineRoute({
  operationId: 'markNotificationsRead',
  summary: 'Mark notifications as read',
  method: 'post',
  path: '/notifications/read',
  access: 'user',
  body: z
    .object({
      ids: z.array(uuid).max(100).optional().describe('Omit to mark all.'),
    })
    .meta({id: 'NotificationSelection'}),
  response: z.object({unreadCount: z.int()}).meta({id: 'UnreadCount'}),
});

export const registerPushDeviceRoute = defineRoute({
  operationId: 'registerPushDevice',
  summary: 'Register an installation for pushes, until this session ends',
  method: 'put',
  path: '/me/push-devices/{token}',
  access: 'user',
  params: deviceParams,
  body: z.object({platform: devicePlatformSchema}).meta({id: 'PushDevice'}),
});

export const unregisterPushDeviceRoute = defineRoute({
  operationId: 'unregisterPushDevice',
  summary: 'Stop pushes to an installation',
  method: 'delete',
  path: '/me/push-devices/{token}',
  access: 'user',
  params: deviceParams,
});
