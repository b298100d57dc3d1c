import { audio } from "./es/audio";
import { common } from "./es/common";
import { consoleAccess } from "./es/consoleAccess";
import { course } from "./es/course";
import { credits } from "./es/credits";
import { dictionary } from "./es/dictionary";
import { downloads } from "./es/downloads";
import { diploma } from "./es/diploma";
import { exam } from "./es/exam";
import { examPlan } from "./es/examPlan";
import { games } from "./es/games";
import { handwriting } from "./es/handwriting";
import { home } from "./es/home";
import { leaderboard } from "./es/leaderboard";
import { lesson } from "./es/lesson";
import { onboarding } from "./es/onboarding";
import { phonetics } from "./es/phonetics";
import { placement } from "./es/placement";
import { practice } from "./es/practice";
import { premium } from "./es/premium";
import { profile } from "./es/profile";
import { reminders } from "./es/reminders";
import { report } from "./es/report";
import { review } from "./es/review";
import { rewards } from "./es/rewards";
import { sounds } from "./es/sounds";
import { statistics } from "./es/statistics";
import { sync } from "./es/sync";
import { pronunciation } from "./es/pronunciation";
import { video } from "./es/video";
import { welcome } from "./es/welcome";
import { writing } from "./es/writing";

export const translation = {
  audio,
  common,
  consoleAccess,
  course,
  credits,
  dictionary,
  downloads,
  diploma,
  exam,
  examPlan,
  games,
  handwriting,
  home,
  leaderboard,
  lesson,
  onboarding,
  phonetics,
  placement,
  practice,
  premium,
  profile,
  pronunciation,
  reminders,
  report,
  review,
  rewards,
  sounds,
  statistics,
  sync,
  video,
  welcome,
  writing,
};
