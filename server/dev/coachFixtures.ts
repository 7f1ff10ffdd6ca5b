import type { Interval } from '@padel/core/domain/intervals.ts';
import type { Language, Sport } from '@padel/core/enums.ts';
import type { Context } from '../src/context.ts';
import { toJsonb } from '../src/database/expressions.ts';
import { parseCertificate } from '../src/features/coaches/certification/certificates.ts';

const PLAY_HOUR_DISCOUNT_TETRI = 2000;

export type CoachOptions = {
  clubs?: readonly { id: string }[];
  sports?: Sport[];
  bios?: Partial<Record<Language, string>>;
  languages?: Language[];
  dailyHours?: Interval[];
  /** The price of a private lesson. */
  priceTetri?: number;
  extraStudentPriceTetri?: number;
  isCertified?: boolean;
  isAutoAccepting?: boolean;
  certificate?: Awaited<ReturnType<typeof parseCertificate>>;
};

/** Makes `userId` a coach whom `clubs` have accepted. Returns the lesson types, private lesson first. */
export async function insertCoach(
  { db, clock }: Context,
  userId: string,
  options: CoachOptions = {},
) {
  const {
    clubs = [],
    sports = ['padel'],
    dailyHours = [{ start: 540, end: 1080 }],
    priceTetri = 8000,
    languages,
    extraStudentPriceTetri,
    isCertified = true,
    isAutoAccepting = true,
    certificate = await parseCertificate(Buffer.from('%PDF-1.7')),
  } = options;
  const createdAt = clock.getTime();
  const bios = { en: '', ka: '', ru: '', uk: '', ...options.bios };
  await db
    .insertInto('coaches')
    .values({ userId, sports, bios, languages, isCertified, isAutoAccepting, createdAt })
    .execute();
  const status = isCertified ? 'certified' : 'pending';
  await db
    .insertInto('coachApplications')
    .values({ ...certificate, coachId: userId, sports, status, submittedAt: createdAt })
    .execute();
  const weeklyHours = toJsonb(Array.from({ length: 7 }, () => dailyHours));
  for (const { id: clubId } of clubs) {
    await db
      .insertInto('coachClubs')
      .values({ coachId: userId, clubId, isAccepted: true, weeklyHours, createdAt })
      .execute();
  }
  const offers = [
    { kind: 'private_lesson', durationMinutes: 60, priceTetri, extraStudentPriceTetri },
    { kind: 'play_hour', durationMinutes: 60, priceTetri: priceTetri - PLAY_HOUR_DISCOUNT_TETRI },
  ] as const;
  return db
    .insertInto('lessonTypes')
    .values(
      sports.flatMap((sport) => offers.map((offer) => ({ ...offer, coachId: userId, sport }))),
    )
    .returning(['id', 'priceTetri'])
    .execute();
}
