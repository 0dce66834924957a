// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

import * as z from 'zod';

export const zAcceptPlanRequest = z.object({
  replace: z.boolean().optional(),
});

export const zAuthProvider = z.enum(['email', 'platform']);

/**
 * Why a capture failed. A failed capture has no tasks and is not counted.
 */
export const zCaptureError = z.enum([
  'no_speech',
  'no_tasks',
  'too_many_tasks',
  'task_limit_reached',
  'consent_required',
  'audio_unreadable',
  'service_not_configured',
  'ai_unavailable',
  'ai_refused',
  'ai_invalid_output',
  'processing_failed',
]);

export const zCaptureStatus = z.enum(['queued', 'processing', 'done', 'failed']);

export const zCaptureText = z.string().min(1).max(10000);

/**
 * Whether generating the draft counted toward the quota, and if not, why.
 */
export const zDraftOutcome = z.enum(['counted', 'empty', 'identical']);

/**
 * An e-mail address. Surrounding whitespace and case are ignored.
 */
export const zEmailAddress = z.string().max(254);

/**
 * The body of every error response.
 */
export const zErrorBody = z.object({
  code: z.string(),
  message: z.string(),
});

export const zFeedLink = z.object({
  url: z.string(),
});

export const zFrequency = z.enum(['daily', 'weekly', 'monthly']);

export const zIdentityProvider = z.enum(['apple', 'google']);

/**
 * A calendar date with no time zone, in the years 1900 to 2999.
 */
export const zLocalDate = z.iso.date();

/**
 * A wall-clock time in the format HH:mm.
 */
export const zLocalTime = z.string().regex(/^([01][0-9]|2[0-3]):[0-5][0-9]$/);

export const zNotes = z.string().min(0).max(10000);

/**
 * A new password, taken exactly as typed.
 */
export const zPassword = z.string().min(8).max(256);

export const zPlanStatus = z.enum(['draft', 'accepted', 'discarded']);

/**
 * Ordered from lowest to highest.
 */
export const zPriority = z.enum(['none', 'low', 'medium', 'high']);

/**
 * A record's identifier, unique within one user's collection.
 */
export const zRecordId = z.string().regex(/^[A-Za-z0-9_-]{1,80}$/);

export const zRejectedRecord = z.object({
  code: z.string(),
  id: z.string(),
  message: z.string(),
});

/**
 * Ordered from least to most intrusive.
 */
export const zReminder = z.enum(['none', 'notification', 'alarm']);

export const zResearchRequest = z.object({
  id: zRecordId,
  taskId: zRecordId,
});

export const zResearchSource = z.object({
  title: z.string(),
  url: z.string(),
});

export const zResetConfirmation = z.object({
  code: z.string(),
  email: zEmailAddress,
  password: zPassword,
});

export const zResetRequest = z.object({
  email: zEmailAddress,
});

export const zStore = z.enum(['appStore', 'playStore']);

export const zStoreEnvironment = z.enum(['production', 'sandbox']);

export const zPurchase = z.object({
  environment: zStoreEnvironment.nullish(),
  purchaseToken: z.string(),
  signedTransaction: z.string().nullish(),
  store: zStore,
});

export const zSubscriptionStatus = z.enum(['active', 'pending', 'inactive']);

export const zTaskStatus = z.enum(['open', 'done']);

export const zTier = z.enum(['free', 'pro']);

/**
 * An IANA time zone name, such as America/New_York.
 */
export const zTimezone = z.string();

/**
 * Omitted fields keep their values.
 */
export const zAccountChanges = z.object({
  aiConsent: z.boolean().nullish(),
  timezone: zTimezone.nullish(),
  workEnd: zLocalTime.nullish(),
  workStart: zLocalTime.nullish(),
});

export const zLogInRequest = z.object({
  email: zEmailAddress,
  password: z.string(),
  timezone: zTimezone,
});

export const zPlatformSignInRequest = z.object({
  authorizationCode: z.string().nullish(),
  identityToken: z.string(),
  nonce: z.string().nullish(),
  provider: zIdentityProvider,
  timezone: zTimezone,
});

export const zSignUpRequest = z.object({
  email: zEmailAddress,
  password: zPassword,
  timezone: zTimezone,
});

export const zTitle = z.string().min(1).max(200);

/**
 * Why a task is listed under "Didn't fit".
 */
export const zUnscheduledReason = z.enum([
  'no_free_time',
  'outside_window',
  'due_time_passed',
  'overlaps_event',
  'overlaps_task',
  'planned_on_another_day',
]);

export const zUnscheduledTask = z.object({
  reason: zUnscheduledReason,
  taskId: zRecordId,
});

export const zUsageCounter = z.object({
  limit: z.int().nullish(),
  used: z.int(),
});

/**
 * An instant with millisecond precision, in the years 1900 to 2999.
 */
export const zUtcTimestamp = z.iso.datetime({ offset: true });

/**
 * The times of a calendar event. Its title never leaves the device.
 */
export const zBusyInterval = z.object({
  end: zUtcTimestamp,
  start: zUtcTimestamp,
});

export const zEntitlement = z.object({
  expiresAt: zUtcTimestamp.nullish(),
  productId: z.string(),
  status: zSubscriptionStatus,
  tier: zTier,
});

export const zExportedCapture = z.object({
  capturedAt: zUtcTimestamp,
  durationSec: z.int().nullish(),
  error: zCaptureError.nullish(),
  id: z.string(),
  kind: z.string(),
  status: zCaptureStatus,
  text: z.string().nullish(),
  timezone: z.string(),
});

export const zFocusSession = z.object({
  createdAt: zUtcTimestamp,
  deleted: z.boolean(),
  elapsedMin: z.int().gte(0).nullish(),
  endedAt: zUtcTimestamp.nullish(),
  id: zRecordId,
  pausedAt: zUtcTimestamp.nullish(),
  pausedSec: z.int().gte(0),
  startedAt: zUtcTimestamp,
  taskId: zRecordId,
  updatedAt: zUtcTimestamp,
});

export const zHabit = z.object({
  createdAt: zUtcTimestamp,
  deleted: z.boolean(),
  frequency: zFrequency,
  id: zRecordId,
  monthDay: z.int().gte(1).lte(31).nullish(),
  reminder: zReminder,
  startDate: zLocalDate,
  time: zLocalTime.nullish(),
  title: zTitle,
  updatedAt: zUtcTimestamp,
  weekdays: z.array(z.int().gte(1).lte(7)).max(7).nullish(),
});

/**
 * One completed occurrence of a habit. Unchecking sets `deleted`. Checks are never purged,
 * because checking the same day again must reuse the id.
 */
export const zHabitCheck = z.object({
  createdAt: zUtcTimestamp,
  date: zLocalDate,
  deleted: z.boolean(),
  habitId: zRecordId,
  id: zRecordId,
  updatedAt: zUtcTimestamp,
});

/**
 * Up to 2,000 changes, oldest first.
 */
export const zPageFocusSession = z.object({
  cursor: z.int(),
  hasMore: z.boolean(),
  purgedIds: z.array(zRecordId),
  records: z.array(
    z.object({
      createdAt: zUtcTimestamp,
      deleted: z.boolean(),
      elapsedMin: z.int().gte(0).nullish(),
      endedAt: zUtcTimestamp.nullish(),
      id: zRecordId,
      pausedAt: zUtcTimestamp.nullish(),
      pausedSec: z.int().gte(0),
      startedAt: zUtcTimestamp,
      taskId: zRecordId,
      updatedAt: zUtcTimestamp,
    }),
  ),
  serverTime: zUtcTimestamp,
});

/**
 * Up to 2,000 changes, oldest first.
 */
export const zPageHabit = z.object({
  cursor: z.int(),
  hasMore: z.boolean(),
  purgedIds: z.array(zRecordId),
  records: z.array(
    z.object({
      createdAt: zUtcTimestamp,
      deleted: z.boolean(),
      frequency: zFrequency,
      id: zRecordId,
      monthDay: z.int().gte(1).lte(31).nullish(),
      reminder: zReminder,
      startDate: zLocalDate,
      time: zLocalTime.nullish(),
      title: zTitle,
      updatedAt: zUtcTimestamp,
      weekdays: z.array(z.int().gte(1).lte(7)).max(7).nullish(),
    }),
  ),
  serverTime: zUtcTimestamp,
});

/**
 * Up to 2,000 changes, oldest first.
 */
export const zPageHabitCheck = z.object({
  cursor: z.int(),
  hasMore: z.boolean(),
  purgedIds: z.array(zRecordId),
  records: z.array(
    z.object({
      createdAt: zUtcTimestamp,
      date: zLocalDate,
      deleted: z.boolean(),
      habitId: zRecordId,
      id: zRecordId,
      updatedAt: zUtcTimestamp,
    }),
  ),
  serverTime: zUtcTimestamp,
});

/**
 * Up to 2,000 changes, oldest first.
 */
export const zPageTask = z.object({
  cursor: z.int(),
  hasMore: z.boolean(),
  purgedIds: z.array(zRecordId),
  records: z.array(
    z.object({
      captureId: zRecordId.nullish(),
      completedAt: zUtcTimestamp.nullish(),
      createdAt: zUtcTimestamp,
      deleted: z.boolean(),
      dueDate: zLocalDate.nullish(),
      dueTime: zLocalTime.nullish(),
      durationMin: z.int().gte(1).lte(1440).nullish(),
      id: zRecordId,
      notes: zNotes.nullish(),
      priority: zPriority,
      reminder: zReminder,
      status: zTaskStatus,
      title: zTitle,
      updatedAt: zUtcTimestamp,
    }),
  ),
  serverTime: zUtcTimestamp,
});

export const zPlanBlock = z.object({
  end: zUtcTimestamp,
  id: zRecordId,
  start: zUtcTimestamp,
  taskId: zRecordId.nullish(),
  title: zTitle,
});

/**
 * Up to 2,000 changes, oldest first.
 */
export const zPagePlan = z.object({
  cursor: z.int(),
  hasMore: z.boolean(),
  purgedIds: z.array(zRecordId),
  records: z.array(
    z.object({
      acceptedAt: zUtcTimestamp.nullish(),
      blocks: z.array(zPlanBlock),
      createdAt: zUtcTimestamp,
      date: zLocalDate,
      deleted: z.boolean(),
      id: zRecordId,
      outcome: zDraftOutcome,
      status: zPlanStatus,
      unscheduledCount: z.int(),
      unscheduledTasks: z.array(zUnscheduledTask),
      updatedAt: zUtcTimestamp,
      windowEnd: zLocalTime,
      windowStart: zLocalTime,
    }),
  ),
  serverTime: zUtcTimestamp,
});

export const zPlan = z.object({
  acceptedAt: zUtcTimestamp.nullish(),
  blocks: z.array(zPlanBlock),
  createdAt: zUtcTimestamp,
  date: zLocalDate,
  deleted: z.boolean(),
  id: zRecordId,
  outcome: zDraftOutcome,
  status: zPlanStatus,
  unscheduledCount: z.int(),
  unscheduledTasks: z.array(zUnscheduledTask),
  updatedAt: zUtcTimestamp,
  windowEnd: zLocalTime,
  windowStart: zLocalTime,
});

export const zPlanRequest = z.object({
  busyIntervals: z.array(zBusyInterval).max(500),
  date: zLocalDate,
  id: zRecordId,
  replacesPlanId: zRecordId.nullish(),
  requestedAt: zUtcTimestamp,
  timezone: zTimezone,
  windowEnd: zLocalTime,
  windowStart: zLocalTime,
});

export const zPushRequestFocusSession = z.object({
  records: z
    .array(
      z.object({
        createdAt: zUtcTimestamp,
        deleted: z.boolean(),
        elapsedMin: z.int().gte(0).nullish(),
        endedAt: zUtcTimestamp.nullish(),
        id: zRecordId,
        pausedAt: zUtcTimestamp.nullish(),
        pausedSec: z.int().gte(0),
        startedAt: zUtcTimestamp,
        taskId: zRecordId,
        updatedAt: zUtcTimestamp,
      }),
    )
    .max(500),
});

export const zPushRequestHabit = z.object({
  records: z
    .array(
      z.object({
        createdAt: zUtcTimestamp,
        deleted: z.boolean(),
        frequency: zFrequency,
        id: zRecordId,
        monthDay: z.int().gte(1).lte(31).nullish(),
        reminder: zReminder,
        startDate: zLocalDate,
        time: zLocalTime.nullish(),
        title: zTitle,
        updatedAt: zUtcTimestamp,
        weekdays: z.array(z.int().gte(1).lte(7)).max(7).nullish(),
      }),
    )
    .max(500),
});

export const zPushRequestHabitCheck = z.object({
  records: z
    .array(
      z.object({
        createdAt: zUtcTimestamp,
        date: zLocalDate,
        deleted: z.boolean(),
        habitId: zRecordId,
        id: zRecordId,
        updatedAt: zUtcTimestamp,
      }),
    )
    .max(500),
});

export const zPushRequestPlan = z.object({
  records: z
    .array(
      z.object({
        acceptedAt: zUtcTimestamp.nullish(),
        blocks: z.array(zPlanBlock),
        createdAt: zUtcTimestamp,
        date: zLocalDate,
        deleted: z.boolean(),
        id: zRecordId,
        outcome: zDraftOutcome,
        status: zPlanStatus,
        unscheduledCount: z.int(),
        unscheduledTasks: z.array(zUnscheduledTask),
        updatedAt: zUtcTimestamp,
        windowEnd: zLocalTime,
        windowStart: zLocalTime,
      }),
    )
    .max(500),
});

export const zPushRequestTask = z.object({
  records: z
    .array(
      z.object({
        captureId: zRecordId.nullish(),
        completedAt: zUtcTimestamp.nullish(),
        createdAt: zUtcTimestamp,
        deleted: z.boolean(),
        dueDate: zLocalDate.nullish(),
        dueTime: zLocalTime.nullish(),
        durationMin: z.int().gte(1).lte(1440).nullish(),
        id: zRecordId,
        notes: zNotes.nullish(),
        priority: zPriority,
        reminder: zReminder,
        status: zTaskStatus,
        title: zTitle,
        updatedAt: zUtcTimestamp,
      }),
    )
    .max(500),
});

export const zPushResultFocusSession = z.object({
  records: z.array(
    z.object({
      createdAt: zUtcTimestamp,
      deleted: z.boolean(),
      elapsedMin: z.int().gte(0).nullish(),
      endedAt: zUtcTimestamp.nullish(),
      id: zRecordId,
      pausedAt: zUtcTimestamp.nullish(),
      pausedSec: z.int().gte(0),
      startedAt: zUtcTimestamp,
      taskId: zRecordId,
      updatedAt: zUtcTimestamp,
    }),
  ),
  rejected: z.array(zRejectedRecord),
  serverTime: zUtcTimestamp,
});

export const zPushResultHabit = z.object({
  records: z.array(
    z.object({
      createdAt: zUtcTimestamp,
      deleted: z.boolean(),
      frequency: zFrequency,
      id: zRecordId,
      monthDay: z.int().gte(1).lte(31).nullish(),
      reminder: zReminder,
      startDate: zLocalDate,
      time: zLocalTime.nullish(),
      title: zTitle,
      updatedAt: zUtcTimestamp,
      weekdays: z.array(z.int().gte(1).lte(7)).max(7).nullish(),
    }),
  ),
  rejected: z.array(zRejectedRecord),
  serverTime: zUtcTimestamp,
});

export const zPushResultHabitCheck = z.object({
  records: z.array(
    z.object({
      createdAt: zUtcTimestamp,
      date: zLocalDate,
      deleted: z.boolean(),
      habitId: zRecordId,
      id: zRecordId,
      updatedAt: zUtcTimestamp,
    }),
  ),
  rejected: z.array(zRejectedRecord),
  serverTime: zUtcTimestamp,
});

export const zPushResultPlan = z.object({
  records: z.array(
    z.object({
      acceptedAt: zUtcTimestamp.nullish(),
      blocks: z.array(zPlanBlock),
      createdAt: zUtcTimestamp,
      date: zLocalDate,
      deleted: z.boolean(),
      id: zRecordId,
      outcome: zDraftOutcome,
      status: zPlanStatus,
      unscheduledCount: z.int(),
      unscheduledTasks: z.array(zUnscheduledTask),
      updatedAt: zUtcTimestamp,
      windowEnd: zLocalTime,
      windowStart: zLocalTime,
    }),
  ),
  rejected: z.array(zRejectedRecord),
  serverTime: zUtcTimestamp,
});

export const zPushResultTask = z.object({
  records: z.array(
    z.object({
      captureId: zRecordId.nullish(),
      completedAt: zUtcTimestamp.nullish(),
      createdAt: zUtcTimestamp,
      deleted: z.boolean(),
      dueDate: zLocalDate.nullish(),
      dueTime: zLocalTime.nullish(),
      durationMin: z.int().gte(1).lte(1440).nullish(),
      id: zRecordId,
      notes: zNotes.nullish(),
      priority: zPriority,
      reminder: zReminder,
      status: zTaskStatus,
      title: zTitle,
      updatedAt: zUtcTimestamp,
    }),
  ),
  rejected: z.array(zRejectedRecord),
  serverTime: zUtcTimestamp,
});

export const zResearchRun = z.object({
  cautions: z.array(z.string()),
  createdAt: zUtcTimestamp,
  getItems: z.array(z.string()),
  id: zRecordId,
  sources: z.array(zResearchSource),
  steps: z.array(z.string()),
  taskId: zRecordId,
});

export const zResearchRunList = z.object({
  runs: z.array(zResearchRun),
});

export const zStoredSubscription = z.object({
  expiresAt: zUtcTimestamp.nullish(),
  isActive: z.boolean(),
  isSandbox: z.boolean(),
  productId: z.string(),
  store: zStore,
});

export const zTask = z.object({
  captureId: zRecordId.nullish(),
  completedAt: zUtcTimestamp.nullish(),
  createdAt: zUtcTimestamp,
  deleted: z.boolean(),
  dueDate: zLocalDate.nullish(),
  dueTime: zLocalTime.nullish(),
  durationMin: z.int().gte(1).lte(1440).nullish(),
  id: zRecordId,
  notes: zNotes.nullish(),
  priority: zPriority,
  reminder: zReminder,
  status: zTaskStatus,
  title: zTitle,
  updatedAt: zUtcTimestamp,
});

export const zCapture = z.object({
  error: zCaptureError.nullish(),
  id: zRecordId,
  status: zCaptureStatus,
  tasks: z.array(zTask),
  text: z.string().nullish(),
});

export const zTextCaptureRequest = z.object({
  capturedAt: zUtcTimestamp,
  id: zRecordId,
  text: zCaptureText,
  timezone: zTimezone,
});

export const zUsage = z.object({
  captures: zUsageCounter,
  plans: zUsageCounter,
  research: zUsageCounter,
  resetsAt: zUtcTimestamp,
  tier: zTier,
});

export const zUser = z.object({
  aiConsentAt: zUtcTimestamp.nullish(),
  aiProviderName: z.string().nullish(),
  authProvider: zAuthProvider,
  billingAccountId: z.uuid(),
  createdAt: zUtcTimestamp,
  email: z.string().nullish(),
  id: z.uuid(),
  tier: zTier,
  timezone: zTimezone,
  workEnd: zLocalTime,
  workStart: zLocalTime,
});

/**
 * Synced records are included until they are purged, with their `deleted` flag.
 */
export const zAccountExport = z.object({
  captures: z.array(zExportedCapture),
  exportedAt: zUtcTimestamp,
  focusSessions: z.array(zFocusSession),
  habitChecks: z.array(zHabitCheck),
  habits: z.array(zHabit),
  plans: z.array(zPlan),
  research: z.array(zResearchRun),
  subscriptions: z.array(zStoredSubscription),
  tasks: z.array(zTask),
  usage: zUsage,
  user: zUser,
});

export const zSignInResponse = z.object({
  token: z.string(),
  user: zUser,
});

export const zVoiceCaptureRequest = z.object({
  audio: z.string(),
  capturedAt: zUtcTimestamp,
  durationSec: z.number().gte(0).lte(120),
  id: zRecordId,
  timezone: zTimezone,
});

/** @typedef {import('zod').infer<typeof zAcceptPlanRequest>} AcceptPlanRequest */
/** @typedef {import('zod').infer<typeof zAuthProvider>} AuthProvider */
/** @typedef {import('zod').infer<typeof zCaptureError>} CaptureError */
/** @typedef {import('zod').infer<typeof zCaptureStatus>} CaptureStatus */
/** @typedef {import('zod').infer<typeof zCaptureText>} CaptureText */
/** @typedef {import('zod').infer<typeof zDraftOutcome>} DraftOutcome */
/** @typedef {import('zod').infer<typeof zEmailAddress>} EmailAddress */
/** @typedef {import('zod').infer<typeof zErrorBody>} ErrorBody */
/** @typedef {import('zod').infer<typeof zFeedLink>} FeedLink */
/** @typedef {import('zod').infer<typeof zFrequency>} Frequency */
/** @typedef {import('zod').infer<typeof zIdentityProvider>} IdentityProvider */
/** @typedef {import('zod').infer<typeof zLocalDate>} LocalDate */
/** @typedef {import('zod').infer<typeof zLocalTime>} LocalTime */
/** @typedef {import('zod').infer<typeof zNotes>} Notes */
/** @typedef {import('zod').infer<typeof zPassword>} Password */
/** @typedef {import('zod').infer<typeof zPlanStatus>} PlanStatus */
/** @typedef {import('zod').infer<typeof zPriority>} Priority */
/** @typedef {import('zod').infer<typeof zRecordId>} RecordId */
/** @typedef {import('zod').infer<typeof zRejectedRecord>} RejectedRecord */
/** @typedef {import('zod').infer<typeof zReminder>} Reminder */
/** @typedef {import('zod').infer<typeof zResearchRequest>} ResearchRequest */
/** @typedef {import('zod').infer<typeof zResearchSource>} ResearchSource */
/** @typedef {import('zod').infer<typeof zResetConfirmation>} ResetConfirmation */
/** @typedef {import('zod').infer<typeof zResetRequest>} ResetRequest */
/** @typedef {import('zod').infer<typeof zStore>} Store */
/** @typedef {import('zod').infer<typeof zStoreEnvironment>} StoreEnvironment */
/** @typedef {import('zod').infer<typeof zPurchase>} Purchase */
/** @typedef {import('zod').infer<typeof zSubscriptionStatus>} SubscriptionStatus */
/** @typedef {import('zod').infer<typeof zTaskStatus>} TaskStatus */
/** @typedef {import('zod').infer<typeof zTier>} Tier */
/** @typedef {import('zod').infer<typeof zTimezone>} Timezone */
/** @typedef {import('zod').infer<typeof zAccountChanges>} AccountChanges */
/** @typedef {import('zod').infer<typeof zLogInRequest>} LogInRequest */
/** @typedef {import('zod').infer<typeof zPlatformSignInRequest>} PlatformSignInRequest */
/** @typedef {import('zod').infer<typeof zSignUpRequest>} SignUpRequest */
/** @typedef {import('zod').infer<typeof zTitle>} Title */
/** @typedef {import('zod').infer<typeof zUnscheduledReason>} UnscheduledReason */
/** @typedef {import('zod').infer<typeof zUnscheduledTask>} UnscheduledTask */
/** @typedef {import('zod').infer<typeof zUsageCounter>} UsageCounter */
/** @typedef {import('zod').infer<typeof zUtcTimestamp>} UtcTimestamp */
/** @typedef {import('zod').infer<typeof zBusyInterval>} BusyInterval */
/** @typedef {import('zod').infer<typeof zEntitlement>} Entitlement */
/** @typedef {import('zod').infer<typeof zExportedCapture>} ExportedCapture */
/** @typedef {import('zod').infer<typeof zFocusSession>} FocusSession */
/** @typedef {import('zod').infer<typeof zHabit>} Habit */
/** @typedef {import('zod').infer<typeof zHabitCheck>} HabitCheck */
/** @typedef {import('zod').infer<typeof zPageFocusSession>} PageFocusSession */
/** @typedef {import('zod').infer<typeof zPageHabit>} PageHabit */
/** @typedef {import('zod').infer<typeof zPageHabitCheck>} PageHabitCheck */
/** @typedef {import('zod').infer<typeof zPageTask>} PageTask */
/** @typedef {import('zod').infer<typeof zPlanBlock>} PlanBlock */
/** @typedef {import('zod').infer<typeof zPagePlan>} PagePlan */
/** @typedef {import('zod').infer<typeof zPlan>} Plan */
/** @typedef {import('zod').infer<typeof zPlanRequest>} PlanRequest */
/** @typedef {import('zod').infer<typeof zPushRequestFocusSession>} PushRequestFocusSession */
/** @typedef {import('zod').infer<typeof zPushRequestHabit>} PushRequestHabit */
/** @typedef {import('zod').infer<typeof zPushRequestHabitCheck>} PushRequestHabitCheck */
/** @typedef {import('zod').infer<typeof zPushRequestPlan>} PushRequestPlan */
/** @typedef {import('zod').infer<typeof zPushRequestTask>} PushRequestTask */
/** @typedef {import('zod').infer<typeof zPushResultFocusSession>} PushResultFocusSession */
/** @typedef {import('zod').infer<typeof zPushResultHabit>} PushResultHabit */
/** @typedef {import('zod').infer<typeof zPushResultHabitCheck>} PushResultHabitCheck */
/** @typedef {import('zod').infer<typeof zPushResultPlan>} PushResultPlan */
/** @typedef {import('zod').infer<typeof zPushResultTask>} PushResultTask */
/** @typedef {import('zod').infer<typeof zResearchRun>} ResearchRun */
/** @typedef {import('zod').infer<typeof zResearchRunList>} ResearchRunList */
/** @typedef {import('zod').infer<typeof zStoredSubscription>} StoredSubscription */
/** @typedef {import('zod').infer<typeof zTask>} Task */
/** @typedef {import('zod').infer<typeof zCapture>} Capture */
/** @typedef {import('zod').infer<typeof zTextCaptureRequest>} TextCaptureRequest */
/** @typedef {import('zod').infer<typeof zUsage>} Usage */
/** @typedef {import('zod').infer<typeof zUser>} User */
/** @typedef {import('zod').infer<typeof zAccountExport>} AccountExport */
/** @typedef {import('zod').infer<typeof zSignInResponse>} SignInResponse */
/** @typedef {import('zod').infer<typeof zVoiceCaptureRequest>} VoiceCaptureRequest */
