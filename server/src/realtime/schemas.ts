import {z} from 'zod';
import {errorBodySchema} from '../http/errors.js';
import {
  latitude,
  longitude,
  radiusKm,
  timestamp,
  uuid,
} from '../http/fields.js';
import {noticeSchema, noticeStatusSchema} from '../notices/schemas.js';
import {profileSchema} from '../profiles/schemas.js';
import {xpReasonSchema} from '../xp/schemas.js';

const boundsSchema = z
  .object({west: longitude, south: latitude, east: longitude, north: latitude})
  .meta({id: 'Bounds'});

export const subscribeMessageSchema = z
  .object({
    type: z.literal('subscribe'),
    lat: latitude,
    lng: longitude,
    radiusKm,
    token: z.string().max(200).optional(),
    noticeIds: z
      .array(uuid)
      .max(100)
      .optional()
      .describe('Notices to follow wherever they are.'),
    bounds: boundsSchema
      .optional()
      .describe('A map viewport to follow besides the radius.'),
  })
  .meta({
    id: 'SubscribeMessage',
    description:
      'Client to server, on the WebSocket /realtime. A later one replaces the earlier.',
  });
export type SubscribeMessage = z.infer<typeof subscribeMessageSchema>;

export const serverMessageSchema = z
  .union([
    z.object({type: z.literal('subscribed')}).meta({id: 'SubscribedMessage'}),
    z.object({type: z.literal('heartbeat')}).meta({
      id: 'HeartbeatMessage',
      description:
        'Sent every 30 seconds, because a client cannot observe ping frames.',
    }),
    z.object({type: z.literal('resync')}).meta({
      id: 'ResyncMessage',
      description: 'Events may have been missed; refetch.',
    }),
    z.object({type: z.literal('error'), error: errorBodySchema}).meta({
      id: 'ErrorMessage',
      description:
        'The server closes the socket next: with code 4401 for invalidToken, else 4400.',
    }),
    z
      .object({
        type: z.literal('notice.active'),
        noticeId: uuid,
        notice: noticeSchema,
      })
      .meta({id: 'NoticeActiveMessage'}),
    z
      .object({
        type: z.literal('notice.updated'),
        noticeId: uuid,
        status: z
          .union([noticeStatusSchema, z.null()])
          .describe('null when the notice or its poster is removed.'),
        notice: z
          .union([noticeSchema, z.null()])
          .describe(
            'null when the notice is no longer visible to the recipient.',
          ),
      })
      .meta({
        id: 'NoticeUpdatedMessage',
        description:
          'A change of status, content or commentCount. The poster gets it at any distance.',
      }),
    z
      .object({
        type: z.literal('vote.changed'),
        noticeId: uuid,
        openVotes: z.int(),
        filledVotes: z.int(),
        myVote: noticeSchema.shape.myVote,
        status: noticeStatusSchema,
        lastConfirmedAt: timestamp.nullable(),
      })
      .meta({id: 'VoteChangedMessage'}),
    z
      .object({
        type: z.literal('xp.changed'),
        points: z.int(),
        reason: xpReasonSchema,
        profile: profileSchema,
      })
      .meta({id: 'XpChangedMessage'}),
    z
      .object({type: z.literal('notification.created'), notificationId: uuid})
      .meta({id: 'NotificationCreatedMessage'}),
    z
      .object({
        type: z.literal('push'),
        title: z.string(),
        body: z.string(),
        noticeId: uuid,
      })
      .meta({id: 'PushMessage'}),
  ])
  .meta({
    id: 'ServerMessage',
    description: 'Server to client, on the WebSocket /realtime.',
  });
export type ServerMessage = z.infer<typeof serverMessageSchema>;
