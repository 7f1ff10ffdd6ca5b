import type { IncomingHttpHeaders } from 'node:http';
import type { PhotoSize } from '@padel/core/contract/photos.ts';
import type { Language } from '@padel/core/enums.ts';

export interface Clock {
  getTime(): Date;
}

type SendResult = { status: 'sent' | 'unreachable' };

export interface CodeSender {
  /** `phone` is E.164. `unreachable` means that it cannot receive codes; other failures reject. */
  sendCode(message: {
    phone: string;
    code: string;
    language: Language;
  }): Promise<SendResult & { isFallback?: boolean }>;
}

type PaymentRequest = {
  paymentId: string;
  amountTetri: number;
  language: Language;
  /** The checkout must not accept a card after this instant. */
  expiresAt: Date;
  callbackUrl: string;
  returnUrl: string;
};
/** `amountTetri` is the amount of the whole payment. */
export type ProviderPayment = { paymentId: string; providerPaymentId: string; amountTetri: number };
export type ProviderRefund = ProviderPayment & { refundTetri: number };
export type CallbackPayment = { providerPaymentId: string; paymentId?: string | null };
export type PaymentStatus = 'pending' | 'paid' | 'failed';
export type RefundStatus = 'pending' | 'completed' | 'rejected';

/** A method rejects if the outcome is unknown, such as after a timeout. */
export interface PaymentProvider {
  /** A repeated `paymentId` returns the first result. */
  createPayment(
    request: PaymentRequest,
  ): Promise<{ providerPaymentId: string; checkoutUrl: string }>;
  /** Returns `paid` only if the provider's record matches `paymentId` and `amountTetri`. */
  getPaymentStatus(payment: ProviderPayment): Promise<PaymentStatus>;
  /** Returns the ids in an authentic callback, or else `undefined`. */
  verifyCallback(callback: {
    body: Buffer;
    headers: IncomingHttpHeaders;
  }): CallbackPayment | undefined;
  /**
   * Refunds `refundTetri`. The caller has at most one refund in progress per payment, and repeats a
   * request that is `pending` without a `providerRefundId`. One `idempotencyKey` refunds at most once.
   */
  requestRefund(
    refund: ProviderRefund & { idempotencyKey: string },
  ): Promise<{ status: RefundStatus; providerRefundId?: string }>;
  getRefundStatus(refund: ProviderRefund & { providerRefundId: string }): Promise<RefundStatus>;
}

/** `title` and `body` are plain text, and `path` is the app path that a tap opens. */
export type NotificationMessage = { title: string; body: string; path: string; language: Language };

/** A message that a user posts in a chat through the bot. Every text is plain. */
export type ChatCard = {
  /** Returns in the updates that the card causes. */
  key: string;
  title: string;
  /** Follows `title` where the user chooses among cards. */
  summary: string;
  body: string;
  footer: string;
  /** Without it, the card has only its link. */
  joinLabel?: string;
  link: { label: string; url: string };
};

type BotResult = SendResult | { status: 'rate_limited'; retryAfterSeconds: number };

/** A temporary failure rejects. */
export interface Notifier {
  /** `unreachable` means that the user accepts no message from the bot. */
  sendMessage(telegramId: string, message: NotificationMessage): Promise<BotResult>;
  /** Returns the id with which that user's Mini App posts `card`, or null after a refusal. */
  prepareCard(telegramId: string, card: ChatCard): Promise<string | null>;
  /** `unreachable` means that the message is deleted, or can no longer be edited. */
  editCard(messageId: string, card: ChatCard): Promise<BotResult>;
}

export const MAX_PUSH_BATCH_SIZE = 100;

export type PushMessage = { token: string; message: NotificationMessage };

/** `unreachable` means that the token will never accept a message. */
export type PushFailure = { status: 'unreachable' | 'failed'; errorCode: string };
export type PushTicket = { status: 'accepted'; receiptId?: string } | PushFailure;
export type PushReceipt = { id: string } & ({ status: 'delivered' } | PushFailure);

/** A push service accepts a message at once, and reports its delivery later in a receipt. */
export interface PushNotifier {
  /** Takes up to `MAX_PUSH_BATCH_SIZE` messages, and returns their tickets in order. */
  sendMessages(messages: readonly PushMessage[]): Promise<PushTicket[]>;
  /** Omits the receipts that are not ready. */
  listReceipts(receiptIds: readonly string[]): Promise<PushReceipt[]>;
}

export interface Mailer {
  /** Sends a plain-text message to the administrators' address. */
  sendAdminMail(mail: { subject: string; text: string }): Promise<void>;
}

export interface PhotoStore {
  /** Leaves no file of `photoId` if it rejects. */
  writePhoto(photoId: string, contentBySize: Record<PhotoSize, Uint8Array>): Promise<void>;
  /** Returns `undefined` if the photo does not exist. */
  readPhoto(photoId: string, size: PhotoSize): Promise<Buffer | undefined>;
  deletePhoto(photoId: string): Promise<void>;
  /** Rejects unless a file can be written. */
  probeStorage(): Promise<{ freeBytes: number; totalBytes: number }>;
}
