import sharp from 'sharp';
import type { Context } from '../../src/context.ts';
import { parseCertificate } from '../../src/features/coaches/certification/certificates.ts';
import { requestMembership } from '../../src/features/coaches/clubs/membership.ts';
import { type CoachOptions, insertCoach } from '../coachFixtures.ts';
import { insertPlayer } from '../fixtures.ts';
import { type DemoClass, seedClass } from './classes.ts';
import type { DemoData } from './demoData.ts';
import { seedLessons } from './lessons.ts';

const CERTIFICATE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="420" height="300">
  <rect width="420" height="300" fill="#FFFDF5" stroke="#1546D2" stroke-width="20"/>
  <path d="M110 70h200" stroke="#101828" stroke-width="18"/>
  <path d="M70 125h280M90 155h240M60 240h110" stroke="#A0A9BA" stroke-width="8"/>
  <circle cx="330" cy="225" r="34" fill="#D7F541" stroke="#1546D2" stroke-width="5"/></svg>`;

const TECHNIQUE_BIOS = {
  en: 'Ten years on court. I teach clean technique and play off the glass, from the first lesson to the first tournament.',
  ka: 'ათი წელი კორტზე. ვასწავლი სუფთა ტექნიკას და მინიდან თამაშს, პირველი ვარჯიშიდან პირველ ტურნირამდე.',
  ru: 'Десять лет на корте. Ставлю технику и игру от стекла: от первого занятия до первого турнира.',
  uk: 'Десять років на корті. Навчаю техніки та гри від скла: від першого заняття до першого турніру.',
};
const BEGINNER_BIOS = {
  en: 'I work with beginners and children. Rackets and balls are on me.',
  ka: 'ვმუშაობ დამწყებებთან და ბავშვებთან. ჩოგნები და ბურთები მე მომაქვს.',
  ru: 'Занимаюсь с новичками и детьми. Ракетки и мячи приношу с собой.',
};
const TACTICS_BIOS = { en: 'Match tactics, serve and footwork for players at level 3 and above.' };

/** It ends as the demo coach's published hours begin. */
const DEMO_COACH_CLASS: DemoClass = {
  title: 'Playing off the glass',
  dayOffset: 1,
  startMinute: 480,
  maxStudents: 6,
  priceTetri: 4000,
  playerCount: 3,
  studentNames: ['Ana'],
};

type DemoCoach = CoachOptions & {
  displayName: string;
  clubIndexes: number[];
  weeklyClass?: DemoClass;
};

/** Fictional people. `clubIndexes` index `busyClubs`. */
const OTHER_COACHES: DemoCoach[] = [
  {
    displayName: 'Elene M.',
    clubIndexes: [0, 3],
    priceTetri: 7000,
    bios: BEGINNER_BIOS,
    languages: ['ka', 'ru'],
    weeklyClass: {
      title: 'First steps',
      dayOffset: 2,
      startMinute: 600,
      weekCount: 4,
      maxStudents: 4,
      priceTetri: 3500,
      maxRatingMilli: 2500,
      studentNames: ['Keti', 'Luka'],
    },
  },
  {
    displayName: 'Pablo R.',
    clubIndexes: [2],
    priceTetri: 12_000,
    weeklyClass: {
      title: 'Match tactics for pairs',
      dayOffset: 4,
      startMinute: 1140,
      weekCount: 4,
      maxStudents: 4,
      priceTetri: 5000,
      playerCount: 4,
    },
    bios: TACTICS_BIOS,
    isAutoAccepting: false,
  },
  {
    displayName: 'Oksana T.',
    priceTetri: 7500,
    languages: ['en', 'uk'],
    clubIndexes: [1, 7],
    sports: ['padel', 'tennis'],
    bios: BEGINNER_BIOS,
  },
  {
    displayName: 'Vakho D.',
    priceTetri: 10_000,
    languages: ['ka'],
    clubIndexes: [4],
    dailyHours: [{ start: 840, end: 1380 }],
    bios: TECHNIQUE_BIOS,
  },
  {
    displayName: 'Tornike L.',
    clubIndexes: [5, 8],
    sports: ['tennis'],
    priceTetri: 9000,
    bios: TACTICS_BIOS,
  },
  { displayName: 'Nata B.', clubIndexes: [], isCertified: false, isAutoAccepting: false },
];

export async function seedCoaches(context: Context, demo: DemoData): Promise<void> {
  const certificate = await parseCertificate(
    await sharp(Buffer.from(CERTIFICATE_SVG)).png().toBuffer(),
  );
  const [lessonType] = await insertCoach(context, demo.accounts.coach.id, {
    clubs: [demo.referenceClub],
    bios: TECHNIQUE_BIOS,
    languages: ['en', 'ka'],
    extraStudentPriceTetri: 2000,
    certificate,
  });
  if (!lessonType) throw new Error('insertCoach must return a lesson type');
  await seedLessons(context, demo, lessonType);
  await seedClass(
    context,
    demo,
    { coachId: demo.accounts.coach.id, club: demo.referenceClub },
    DEMO_COACH_CLASS,
  );

  for (const [index, { displayName, clubIndexes, ...options }] of OTHER_COACHES.entries()) {
    const { id: coachId } = await insertPlayer(context, {
      displayName,
      phone: `+9955550006${String(index).padStart(2, '0')}`,
      mainSport: options.sports?.[0],
      ratingMilli: 4800,
    });
    const clubs = demo.busyClubs.filter((_, clubIndex) => clubIndexes.includes(clubIndex));
    await insertCoach(context, coachId, { ...options, clubs, certificate });
    if (options.weeklyClass && clubs[0])
      await seedClass(context, demo, { coachId, club: clubs[0] }, options.weeklyClass);
    if (index === 0) await requestMembership(context, { coachId, clubId: demo.referenceClub.id });
  }
}
